import { formatCount } from "@stringline/domain/labels";
import {
  CONTACT_ROLE_LABELS,
  listMissingSigners,
  STATUTORY_DISCLAIMER,
} from "@stringline/domain/reportRules";
import { formatDateTime } from "../../dates.js";
import { chunkItems, createHeading, createRule, keepTogether } from "../blocks.js";
import { fitImage } from "../pictures.js";
import { COLOURS, CONTENT_WIDTH, TEXT } from "../theme.js";

const QR_COLUMN_WIDTH = 76;
const GAP = 14;
const BLOCK_WIDTH = (CONTENT_WIDTH - QR_COLUMN_WIDTH - 2 * GAP) / 2;
const SIGNATURE_HEIGHT = 30;

function createMark(image, text) {
  if (!image) return { text, ...TEXT.value, margin: [0, SIGNATURE_HEIGHT - 13.3, 0, 3] };
  const { width, height } = fitImage(image, BLOCK_WIDTH, SIGNATURE_HEIGHT);
  return { image: image.path, width, height, margin: [0, SIGNATURE_HEIGHT - height, 0, 3] };
}

/** A ruled line with `image`, or else `markText`, above it and the person below it. */
export function createSignatureBlock({ image, markText = " ", name, role, detail }) {
  return {
    width: BLOCK_WIDTH,
    stack: [
      createMark(image, markText),
      createRule(BLOCK_WIDTH),
      { text: [{ text: name, bold: true }, role ? `, ${role}` : ""], margin: [0, 5, 0, 0] },
      { text: detail, ...TEXT.caption },
    ],
  };
}

function listSignerBlocks({ content, signOff, images }) {
  return [
    ...signOff.signatures.map(({ name, role, imageUrl, at }) => ({
      image: images.get(imageUrl),
      markText: "Signed electronically",
      name,
      role: CONTACT_ROLE_LABELS[role]?.toLowerCase() ?? role,
      detail: `Signed ${formatDateTime(at, content.timeZone)}`,
    })),
    ...listMissingSigners(signOff).map(({ name, role }) => ({
      name,
      role,
      detail: "Not signed yet",
    })),
  ];
}

function summariseSigners({ signOff }) {
  const missingCount = listMissingSigners(signOff).length;
  return {
    markText: `Signed by ${formatCount(signOff.signatures.length, "person", "people")}`,
    name: "See the attached schedule",
    detail: missingCount > 0 ? `${formatCount(missingCount, "has", "have")} not signed yet` : "",
  };
}

function describeApproval({ content, signOff: { approval } }) {
  return approval
    ? {
        markText: "Report approved for issue by",
        name: approval.name,
        role: approval.role,
        detail: formatDateTime(approval.at, content.timeZone),
      }
    : { name: "Approver", detail: "Not approved yet" };
}

function createQrColumn(verificationUrl) {
  return {
    width: QR_COLUMN_WIDTH,
    alignment: "center",
    stack: [
      { qr: verificationUrl, fit: 70, eccLevel: "L", foreground: COLOURS.text },
      {
        text: "Verify this report",
        ...TEXT.label,
        fontSize: 7.5,
        link: verificationUrl,
        margin: [0, 3, 0, 0],
      },
    ],
  };
}

function createBlockRows(blocks, verificationUrl) {
  return chunkItems(blocks.map(createSignatureBlock), 2).map(([left, right], index) => ({
    columns: [
      left,
      right ?? { width: BLOCK_WIDTH, text: "" },
      ...(index === 0 && verificationUrl ? [createQrColumn(verificationUrl)] : []),
    ],
    columnGap: GAP,
    margin: [0, 0, 0, 8],
    unbreakable: true,
  }));
}

/** The signatures that createSignOff leaves out with `areSignaturesScheduled`. */
export function createSignatureList(report) {
  const [firstRow, ...otherRows] = createBlockRows(listSignerBlocks(report));
  return [keepTogether(createHeading("Signatures", report.content.branding), firstRow), otherRows];
}

/** The signatures, the approval, the QR code and the statement that the report is not statutory. */
export function createSignOff(report, { areSignaturesScheduled } = {}) {
  const { content, signOff } = report;
  const signerBlocks = areSignaturesScheduled
    ? [summariseSigners(report)]
    : listSignerBlocks(report);
  const rows = createBlockRows(
    [...signerBlocks, describeApproval(report)],
    signOff.verificationUrl,
  );
  const declarations = [
    ...new Set(
      signOff.signatures
        .filter(({ userId }) => userId)
        .map(({ declaration }) => `Declared on signing: “${declaration}”`),
    ),
  ];
  return keepTogether(
    createHeading("Sign-off", content.branding),
    ...rows,
    { text: STATUTORY_DISCLAIMER, ...TEXT.caption },
    { text: declarations.join("\n"), ...TEXT.label, fontSize: 7, margin: [0, 3, 0, 0] },
  );
}
