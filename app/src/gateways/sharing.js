import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { getFile } from "./files";

/** Viewers and share targets go by the name's extension, which stored media lacks. */
async function copyWithName(sourceFile, fileName) {
  const copy = new File(Paths.cache, fileName.replace(/[/\\:*?"<>|%#]/g, "-"));
  await sourceFile.copy(copy, { overwrite: true });
  return copy;
}

export const sharing = {
  async shareFile(path, { fileName, mimeType }) {
    await shareAsync((await copyWithName(getFile(path), fileName)).uri, { mimeType });
  },

  /** Opens the system viewer, or the share sheet when no viewer handles the file. */
  async openFile(path, { fileName, mimeType }) {
    const file = await copyWithName(getFile(path), fileName);
    if (await file.canPreview()) await file.preview();
    else await shareAsync(file.uri, { mimeType });
  },

  /** Prints `html` to an A4 PDF on the phone and shares it. */
  async shareHtmlAsPdf(html, { fileName }) {
    const { uri } = await printToFileAsync({ html, width: 595, height: 842 });
    await shareAsync((await copyWithName(new File(uri), fileName)).uri, {
      mimeType: "application/pdf",
    });
  },
};
