import { readBlob } from "./files";

function downloadBlob(blob, fileName) {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

async function downloadFile(path, { fileName, mimeType }) {
  downloadBlob(new Blob([await readBlob(path)], { type: mimeType }), fileName);
}

/** A download stands in for the share sheet and the viewer. */
export const sharing = {
  shareFile: downloadFile,
  openFile: downloadFile,
  shareHtmlAsPdf: async (html, { fileName }) =>
    downloadBlob(new Blob([html], { type: "text/html" }), `${fileName}.html`),
};
