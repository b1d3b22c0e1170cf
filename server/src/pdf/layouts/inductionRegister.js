import { formatCount } from "@stringline/domain/labels";
import { formatDateTime, formatInZone, formatLongDate } from "../../dates.js";
import { createDetailGrid, createHeading } from "../blocks.js";
import { createBrandedDocument } from "../brandedDocument.js";
import { createFittedImage } from "../pictures.js";
import { createTable } from "../tables.js";
import { TEXT } from "../theme.js";

const COLUMNS = [
  { label: "Name" },
  { label: "Company" },
  { label: "White card", width: 78 },
  { label: "Signed", width: 62 },
  { label: "Signature", width: 96 },
];

function createAttendeeRow(attendee, timeZone, images) {
  const signature = images.get(attendee.signatureUrl);
  return [
    { text: attendee.name, ...TEXT.value },
    attendee.company,
    attendee.whiteCardNumber || { text: "Not given", ...TEXT.secondary },
    {
      stack: ["d MMM yyyy", "h:mm aaa"].map((pattern) => ({
        text: formatInZone(attendee.at, timeZone, pattern),
      })),
      ...TEXT.caption,
    },
    signature
      ? createFittedImage(signature, 96, 26)
      : { text: "Not uploaded yet", ...TEXT.caption },
  ];
}

function createInductionSection(induction, { branding, site }, images) {
  const heading = createHeading(
    `${formatDateTime(induction.heldAt, site.timeZone)} · Held by ${induction.inductorName}`,
    branding,
  );
  return [
    createTable({
      heading,
      columns: COLUMNS,
      rows: induction.attendees.map((attendee) =>
        createAttendeeRow(attendee, site.timeZone, images),
      ),
    }),
    {
      text: [
        { text: "Topics covered: ", bold: true },
        induction.topics.join(" · ") || "Not recorded",
      ],
      ...TEXT.caption,
      margin: [0, 6, 0, 0],
    },
  ];
}

export default function createRegisterDefinition(data, images) {
  const { branding, project, site, inductions, createdAt } = data;
  const attendeeCount = inductions.reduce((count, { attendees }) => count + attendees.length, 0);
  return createBrandedDocument({
    branding,
    images,
    title: "Induction register",
    subtitle: `${site.name} · ${site.address}`,
    reference: project.reference || "Site inductions",
    dateLine: `As at ${formatLongDate(createdAt, site.timeZone)}`,
    createdAt,
    content: [
      ...createDetailGrid([
        ["Project", project.name],
        ["Client", project.client],
        [
          "On record",
          `${formatCount(inductions.length, "induction")}, ${formatCount(attendeeCount, "signature")}`,
        ],
      ]),
      ...inductions.flatMap((induction) => createInductionSection(induction, data, images)),
      {
        text:
          inductions.length > 0
            ? "Each attendee signed to confirm that the topics were explained to them and that they will follow the site's rules. White card numbers are as entered by the attendee."
            : "Nobody has been inducted at this site yet.",
        ...TEXT.caption,
        margin: [0, 18, 0, 0],
      },
    ],
  });
}
