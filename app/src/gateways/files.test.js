import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { Directory, File, Paths, UploadTask, UploadType } from "expo-file-system";
import { createMemoryGateways } from "../../test/memoryGateways";
import { addPhoto, openWorkspace } from "../../test/openWorkspace";
import { files } from "./files";

// These run the installed module's JavaScript over the in-memory native mock that it ships.

const BYTES = new Uint8Array([1, 2, 3]);
const REQUEST = {
  url: "https://api.example/media",
  headers: { Authorization: "Bearer secret" },
  signal: new AbortController().signal,
  onProgress() {},
};

function readModuleSource(path) {
  return readFileSync(
    join(dirname(require.resolve("expo-file-system/package.json")), path),
    "utf8",
  );
}

const createPath = () => `${randomUUID()}/file`;

afterEach(() => jest.restoreAllMocks());

test("importFile copies into the document directory, and outlives the picker's cache", async () => {
  const source = new File(Paths.cache, randomUUID());
  await source.write(BYTES);
  const path = createPath();
  expect(await files.importFile(source.uri, path)).toEqual({
    sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
    sizeBytes: 3,
  });
  source.delete();
  expect([...(await files.readFile(path))]).toEqual([1, 2, 3]);
});

test("appendFile extends a written file", async () => {
  const path = createPath();
  await files.writeFile(path, BYTES);
  await files.appendFile(path, BYTES);
  expect([...(await files.readFile(path))]).toEqual([1, 2, 3, 1, 2, 3]);
});

test("listFiles reports relative paths until deleteFile removes them", async () => {
  const path = createPath();
  expect(await files.listFiles(dirname(path))).toEqual([]);
  await files.writeFile(path, BYTES);
  expect(await files.listFiles(dirname(path))).toEqual([
    { path, sizeBytes: 3, modifiedAtMs: expect.any(Number) },
  ]);
  await files.deleteFile(path);
  expect(await files.getUri(path)).toBeNull();
});

test("uploadFile sends multipart with the file under the field name that the server reads", async () => {
  const path = createPath();
  await files.writeFile(path, BYTES);
  const upload = jest.spyOn(File.prototype, "upload");
  const onProgress = jest.fn();
  expect(
    await files.uploadFile(path, { ...REQUEST, fields: { id: "a" }, onProgress }),
  ).toMatchObject({ status: 200, body: "" });
  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: { id: "a" },
      headers: REQUEST.headers,
      signal: REQUEST.signal,
    }),
  );
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test("downloadFile moves the finished download to its path", async () => {
  const path = createPath();
  expect(await files.downloadFile(path, REQUEST)).toEqual({ status: 200 });
  expect(await files.getUri(path)).toBe(new File(Paths.document, path).uri);
});

test.each([
  "ios/FileSystemDownload.swift",
  "android/src/main/java/expo/modules/filesystem/FileSystemDownload.kt",
])("downloadFile reads the HTTP status from the error message of %s", async (sourcePath) => {
  const [, messagePrefix] = /UnableToDownloadException\("(response has status[: ]+)/.exec(
    readModuleSource(sourcePath),
  );
  jest
    .spyOn(File, "downloadFileAsync")
    .mockRejectedValue(new Error(`Unable to download a file: ${messagePrefix}404`));
  const path = createPath();
  expect(await files.downloadFile(path, REQUEST)).toEqual({ status: 404 });
  expect(await files.getUri(path)).toBeNull();
});

test("failure case 3: five queued photos display and upload after the document directory moves", async () => {
  const getDocumentDirectory = jest
    .spyOn(Paths, "document", "get")
    .mockReturnValue(new Directory(Paths.cache, "before-update"));
  const gateways = createMemoryGateways({ files });
  const workspace = await openWorkspace(gateways);
  const urls = [];
  for (let index = 0; index < 5; index += 1) urls.push((await addPhoto(workspace, "defect:a")).url);

  Paths.document.rename("after-update");
  getDocumentDirectory.mockReturnValue(new Directory(Paths.cache, "after-update"));
  const uploadAsync = jest
    .spyOn(UploadTask.prototype, "uploadAsync")
    .mockResolvedValue({ status: 201, body: "{}" });
  const updatedWorkspace = await openWorkspace(gateways);
  for (const url of urls)
    expect(await updatedWorkspace.media.getUri(url)).toContain("/after-update/");
  await updatedWorkspace.engine.sync();
  expect([uploadAsync.mock.calls.length, updatedWorkspace.countUnsentWork()]).toEqual([5, 0]);
});
