import { MEGABYTE } from "@stringline/domain/limits";
import { unzipSync } from "fflate";
import { ZipFile } from "./ZipFile";

test("an archive larger than the buffer is written in parts that unzip whole", async () => {
  const parts = [];
  const storePart = async (path, bytes) => parts.push(bytes);
  const zip = new ZipFile({ writeFile: storePart, appendFile: storePart }, "export.zip");
  for (const index of [1, 2, 3])
    await zip.addEntry(`file-${index}`, new Uint8Array(9 * MEGABYTE).fill(index));
  await zip.close();
  expect(parts).toHaveLength(2);
  const entries = Object.entries(unzipSync(new Uint8Array(await new Blob(parts).arrayBuffer())));
  expect(entries.map(([name, bytes]) => [name, bytes.length, bytes.at(-1)])).toEqual(
    [1, 2, 3].map((index) => [`file-${index}`, 9 * MEGABYTE, index]),
  );
});
