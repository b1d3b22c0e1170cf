import { createMemoryGateways } from "../../test/memoryGateways";
import { addPhoto, openWorkspace, storeRecords } from "../../test/openWorkspace";
import { describeError } from "../utils/Errors/describeError";

const OWNER_REF = "defect:a";
const ACCEPTED = { status: 201, body: "{}" };

async function openWithDefect() {
  const gateways = createMemoryGateways();
  const uploadFile = jest.spyOn(gateways.files, "uploadFile").mockResolvedValue(ACCEPTED);
  const workspace = await openWorkspace(gateways);
  await storeRecords(workspace, "defect", [{ id: "a", photos: [] }]);
  return { workspace, files: gateways.files, uploadFile };
}

async function addPhotos(workspace, count) {
  const uploads = [];
  for (let index = 0; index < count; index += 1) uploads.push(await addPhoto(workspace, OWNER_REF));
  return uploads;
}

test("a photo and its file count as one unsent item", async () => {
  const { workspace } = await openWithDefect();
  await addPhotos(workspace, 2);
  expect(workspace.countUnsentWork()).toBe(2);
});

test("three files upload at a time, evidence first, and no op waits for them", async () => {
  const { workspace, uploadFile } = await openWithDefect();
  const uploads = await addPhotos(workspace, 4);
  const evidence = await addPhoto(workspace, "evidence:a");
  const { promise, resolve } = Promise.withResolvers();
  uploadFile.mockReturnValue(promise);
  const sync = workspace.engine.sync();
  await workspace.engine.syncRecords();
  expect(workspace.opQueue.list()).toEqual([]);
  expect(uploadFile.mock.calls.map(([, { fields }]) => fields.id)).toEqual([
    evidence.id,
    uploads[0].id,
    uploads[1].id,
  ]);
  resolve(ACCEPTED);
  await sync;
});

test("when the seventh of 12 uploads fails, it alone waits and its file stays", async () => {
  const { workspace, uploadFile, files } = await openWithDefect();
  const { id, url } = (await addPhotos(workspace, 12))[6];
  uploadFile.mockImplementation((path, { fields }) =>
    fields.id === id ? Promise.reject(new Error("connection reset")) : Promise.resolve(ACCEPTED),
  );
  await workspace.engine.sync();
  await workspace.media.evictFiles({ maxBytes: 0 });
  expect(workspace.uploadQueue.list()).toMatchObject([{ id, flag: null }]);
  expect([...files.bytesByPath.keys()]).toEqual([workspace.media.getPath(url)]);
});

test("an upload whose file is missing is flagged, and the rest are sent", async () => {
  const { workspace, files } = await openWithDefect();
  const [{ id, url }] = await addPhotos(workspace, 5);
  await files.deleteFile(workspace.media.getPath(url));
  await workspace.engine.sync();
  expect(workspace.uploadQueue.list()).toMatchObject([
    { id, flag: { error: { code: "file_missing" } } },
  ]);
});

test("failure case 11: a full disk at the third photo gives a clear message and leaves no empty record", async () => {
  const { workspace, files } = await openWithDefect();
  await addPhotos(workspace, 2);
  jest.spyOn(files, "writeFile").mockImplementationOnce(async (path) => {
    files.bytesByPath.set(path, new Uint8Array(1));
    throw new Error("ENOSPC");
  });
  const error = await addPhoto(workspace, OWNER_REF).catch((caughtError) => caughtError);
  expect(describeError(error)).toMatch(/Free up some space/);
  expect([
    workspace.view.getRecord("defect", "a").photos.length,
    workspace.countUnsentWork(),
    files.bytesByPath.size,
  ]).toEqual([2, 2, 2]);
});

test("eviction deletes the oldest files above the budget, and spares drafts and kept files", async () => {
  const { workspace, files } = await openWithDefect();
  const [kept, , newest] = await addPhotos(workspace, 3);
  await workspace.engine.sync();
  const draft = await workspace.media.saveFile({ bytes: new Uint8Array(100) }, "photo");
  const storedFiles = await files.listFiles(workspace.media.directory);
  jest
    .spyOn(files, "listFiles")
    .mockResolvedValue(storedFiles.map((file, index) => ({ ...file, modifiedAtMs: index })));
  await workspace.media.evictFiles({ maxBytes: newest.sizeBytes, keptUrls: [kept.url] });
  expect([...files.bytesByPath.keys()]).toEqual(
    [kept, newest, draft].map(({ url }) => workspace.media.getPath(url)),
  );
});

test("discardUnsentWork deletes the queues and their files", async () => {
  const { workspace, files } = await openWithDefect();
  await addPhotos(workspace, 2);
  await workspace.discardUnsentWork();
  expect([workspace.countUnsentWork(), files.bytesByPath.size]).toEqual([0, 0]);
});

describe("getThumbnailUri", () => {
  const MEDIA_URL = "/media/photo";

  async function openWithDownloads() {
    const { workspace, files } = await openWithDefect();
    const routes = [];
    files.downloadFile = async (path, { url }) => {
      routes.push(url.slice(workspace.client.baseUrl.length));
      await files.writeFile(path, new Uint8Array(1));
      return { status: 200 };
    };
    return { media: workspace.media, files, routes };
  }

  test("downloads the thumbnail once, and not in place of the full file", async () => {
    const { media, routes } = await openWithDownloads();
    await media.getThumbnailUri(MEDIA_URL);
    await media.getThumbnailUri(MEDIA_URL);
    await media.getUri(MEDIA_URL);
    expect(routes).toEqual([`${MEDIA_URL}?size=thumbnail`, MEDIA_URL]);
  });

  test("returns the full file when it is on the phone", async () => {
    const { media, routes } = await openWithDownloads();
    const fullUri = await media.getUri(MEDIA_URL);
    expect([await media.getThumbnailUri(MEDIA_URL), routes]).toEqual([fullUri, [MEDIA_URL]]);
  });

  test("downloads the full file when the server cannot decode it", async () => {
    const { media, files, routes } = await openWithDownloads();
    jest.spyOn(files, "downloadFile").mockResolvedValueOnce({ status: 415 });
    await media.getThumbnailUri(MEDIA_URL);
    expect(routes).toEqual([MEDIA_URL]);
  });

  test("its file is evicted like any other", async () => {
    const { media, files } = await openWithDownloads();
    await media.getThumbnailUri(MEDIA_URL);
    await media.evictFiles({ maxBytes: 0 });
    expect(files.bytesByPath.size).toBe(0);
  });
});
