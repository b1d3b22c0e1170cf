import { createReadStream } from "node:fs";
import { access } from "node:fs/promises";
import { isOwner } from "@stringline/domain/teamRules";
import { assertAllowed } from "../../errors.js";
import { serializeUser } from "../auth/accounts.js";
import {
  addCondition,
  createVisibleQuery,
  getVisibility,
  omitBookkeeping,
  serializeRecords,
} from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { getRecordType, listFeedRecordTypes } from "../records/registry.js";
import { createSystemContext } from "../records/runWriteBatch.js";
import { listBuiltInFeedEntries } from "../templates/builtInTemplates.js";
import { createZipStream } from "./createZipStream.js";
import { readPages } from "./readPages.js";

const CREATED_BY_USER = "record.createdByUserId = :userId";
/** Where a record can concern a user who did not create it. */
const PERSONAL_CONDITIONS = {
  inspection: `${CREATED_BY_USER} OR record.inspectorId = :userId`,
  defect: `${CREATED_BY_USER} OR record.contractorMembershipId = :membershipId`,
  membership: "record.userId = :userId",
  notification: "record.membershipId = :membershipId",
};
const EXTENSIONS_BY_SUBTYPE = {
  jpeg: "jpg",
  mpeg: "mp3",
  "x-m4a": "m4a",
  "3gpp": "3gp",
  "vnd.openxmlformats-officedocument.spreadsheetml.sheet": "xlsx",
  "vnd.openxmlformats-officedocument.wordprocessingml.document": "docx",
};

const README_TEXT = `Stringline export

Each .json file under records/ lists the records of one kind.
A value such as "/media/<id>" in a record refers to the file files/<id>.<extension>.
`;

const README_ENTRY = { name: "README.txt", content: README_TEXT };

/** Yields a JSON array in pieces, holding one page of records in memory. */
async function* generateRecordsJson(context, entity, condition) {
  const query = addCondition(createVisibleQuery(new RecordSet(context), entity), condition);
  let separator = "";
  yield "[";
  for await (const records of readPages(query, { pageSize: getRecordType(entity).feedPageSize })) {
    const items = await serializeRecords(new RecordSet(context), entity, records);
    yield `${separator}\n${items.map((data) => JSON.stringify(data)).join(",\n")}`;
    separator = ",";
  }
  yield "\n]\n";
}

function createRecordsEntry(context, { directory = "", entity, condition = true }) {
  return {
    name: `${directory}records/${entity}.json`,
    content: generateRecordsJson(context, entity, condition),
  };
}

function createJsonEntry(name, value) {
  return { name, content: JSON.stringify(value, null, 2) };
}

function getExtension(contentType) {
  const subtype = contentType.split("/")[1];
  return EXTENSIONS_BY_SUBTYPE[subtype] ?? (/^\w+$/.test(subtype) ? subtype : "bin");
}

async function isFileReadable({ logger }, path) {
  try {
    await access(path);
    return true;
  } catch (error) {
    logger.error({ err: error }, "export omits an unreadable file");
    return false;
  }
}

async function* generateFileEntries(context, { directory = "", condition = true } = {}) {
  const query = new RecordSet(context).createQuery("media").andWhere("record.sha256 IS NOT NULL");
  for await (const page of readPages(addCondition(query, condition))) {
    for (const media of page) {
      const path = context.mediaStore.getPath(media);
      const name = `${directory}files/${media.id}.${getExtension(media.contentType)}`;
      // Photos and PDFs are compressed already.
      if (await isFileReadable(context, path))
        yield { name, content: createReadStream(path), store: true };
    }
  }
}

function listVisibleEntities(membership) {
  return listFeedRecordTypes()
    .map(({ entity }) => entity)
    .filter((entity) => getVisibility(entity, membership) !== false);
}

async function* generateOrganisationEntries(context) {
  const { membership } = context;
  yield README_ENTRY;
  for (const entity of listVisibleEntities(membership))
    yield createRecordsEntry(context, { entity });
  yield createJsonEntry(
    "records/builtInTemplate.json",
    listBuiltInFeedEntries(membership).map(({ data }) => data),
  );
  yield* generateFileEntries(context);
}

async function* generateMemberEntries(context) {
  const { membership } = context;
  const directory = `${membership.orgId}/`;
  const parameters = { userId: membership.userId, membershipId: membership.id };
  for (const entity of listVisibleEntities(membership)) {
    const condition = { sql: PERSONAL_CONDITIONS[entity] ?? CREATED_BY_USER, parameters };
    yield createRecordsEntry(context, { directory, entity, condition });
  }
  yield* generateFileEntries(context, {
    directory,
    condition: { sql: CREATED_BY_USER, parameters },
  });
}

async function* generatePersonalEntries(context) {
  const { user, dataSource } = context;
  const memberships = await dataSource.manager.findBy("membership", { userId: user.id });
  const sessions = await dataSource.manager.findBy("session", { userId: user.id });
  yield README_ENTRY;
  yield createJsonEntry("account.json", {
    ...serializeUser(user),
    memberships: memberships.map(omitBookkeeping),
    sessions: sessions.map(({ createdAt, expiresAt }) => ({ createdAt, expiresAt })),
  });
  for (const membership of memberships.filter(({ removedAt }) => !removedAt))
    yield* generateMemberEntries({
      ...(await createSystemContext(context, membership.orgId)),
      membership,
    });
}

/** Returns a ZIP stream of the organisation's records and files. */
export function createOrganisationExport(context) {
  assertAllowed(isOwner(context.membership), "export the organisation");
  return createZipStream(generateOrganisationEntries(context));
}

/** Returns a ZIP stream of the account, and of the records and files that concern the user in each current organisation. */
export function createPersonalExport(context) {
  return createZipStream(generatePersonalEntries(context));
}
