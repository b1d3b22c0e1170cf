import { Readable } from "node:stream";
import { isOwner } from "@stringline/domain/teamRules";
import { ZipArchive } from "archiver";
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

const PAGE_SIZE = 200;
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

const README = `Stringline export

Each .json file under records/ lists the records of one kind.
A value such as "/media/<id>" in a record refers to the file files/<id>.<extension>.
`;

/** Yields a JSON array in pieces, holding one page of records in memory. */
async function* generateRecordsJson(context, entity, condition) {
  const { feedPageSize: pageSize = PAGE_SIZE } = getRecordType(entity);
  let separator = "";
  yield "[";
  for (let lastId = null, hasMore = true; hasMore;) {
    const recordSet = new RecordSet(context);
    const query = addCondition(createVisibleQuery(recordSet, entity), condition);
    if (lastId) query.andWhere("record.id > :lastId", { lastId });
    const records = await query.orderBy("record.id").limit(pageSize).getMany();
    for (const data of await serializeRecords(recordSet, entity, records)) {
      yield `${separator}\n${JSON.stringify(data)}`;
      separator = ",";
    }
    hasMore = records.length === pageSize;
    lastId = records.at(-1)?.id;
  }
  yield "\n]\n";
}

function appendRecords(archive, context, { directory, entity, condition = true }) {
  // archiver starts to read a stream when it is appended, so back-pressure bounds the memory of each.
  const source = Readable.from(generateRecordsJson(context, entity, condition), {
    objectMode: false,
  });
  source.on("error", (error) => archive.destroy(error));
  archive.append(source, { name: `${directory}records/${entity}.json` });
}

function getExtension(contentType) {
  const subtype = contentType.split("/")[1];
  return EXTENSIONS_BY_SUBTYPE[subtype] ?? (/^\w+$/.test(subtype) ? subtype : "bin");
}

async function appendFiles(archive, context, { directory, condition = true }) {
  const query = new RecordSet(context)
    .createQuery("media")
    .select(["record.orgId", "record.id", "record.sha256", "record.contentType"])
    .andWhere("record.sha256 IS NOT NULL");
  for (const media of await addCondition(query, condition).getMany()) {
    // Photos and PDFs are compressed already.
    archive.file(context.mediaStore.getPath(media), {
      name: `${directory}files/${media.id}.${getExtension(media.contentType)}`,
      store: true,
    });
  }
}

function appendJson(archive, name, value) {
  archive.append(JSON.stringify(value, null, 2), { name });
}

function listVisibleEntities(membership) {
  return listFeedRecordTypes()
    .map(({ entity }) => entity)
    .filter((entity) => getVisibility(entity, membership) !== false);
}

/** Returns a readable ZIP stream. `appendEntries(archive)` declares its content. */
async function createArchive({ logger }, appendEntries) {
  const archive = new ZipArchive();
  archive.on("warning", (error) => logger.error({ err: error }, "export omits an unreadable file"));
  archive.once("close", () => archive.abort());
  archive.append(README, { name: "README.txt" });
  await appendEntries(archive);
  archive.finalize().catch((error) => archive.destroy(error));
  return archive;
}

export function createOrganisationExport(context) {
  assertAllowed(isOwner(context.membership), "export the organisation");
  return createArchive(context, async (archive) => {
    const directory = "";
    for (const entity of new Set([...listVisibleEntities(context.membership), "templateVersion"]))
      appendRecords(archive, context, { directory, entity });
    appendJson(
      archive,
      "records/builtInTemplate.json",
      listBuiltInFeedEntries(context.membership).map(({ data }) => data),
    );
    await appendFiles(archive, context, { directory });
  });
}

/** The account, and in each current organisation the records and files that concern the user. */
export function createPersonalExport(context) {
  const { user, dataSource } = context;
  return createArchive(context, async (archive) => {
    const memberships = await dataSource.manager.findBy("membership", { userId: user.id });
    const sessions = await dataSource.manager.findBy("session", { userId: user.id });
    appendJson(archive, "account.json", {
      ...serializeUser(user),
      memberships: memberships.map(omitBookkeeping),
      sessions: sessions.map(({ createdAt, expiresAt }) => ({ createdAt, expiresAt })),
    });
    for (const membership of memberships.filter(({ removedAt }) => !removedAt)) {
      const memberContext = {
        ...(await createSystemContext(context, membership.orgId)),
        membership,
      };
      const directory = `${membership.orgId}/`;
      const parameters = { userId: user.id, membershipId: membership.id };
      for (const entity of listVisibleEntities(membership)) {
        const condition = { sql: PERSONAL_CONDITIONS[entity] ?? CREATED_BY_USER, parameters };
        appendRecords(archive, memberContext, { directory, entity, condition });
      }
      await appendFiles(archive, memberContext, {
        directory,
        condition: { sql: CREATED_BY_USER, parameters },
      });
    }
  });
}
