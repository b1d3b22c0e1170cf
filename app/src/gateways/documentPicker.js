import { getDocumentAsync } from "expo-document-picker";

export const documentPicker = {
  /** Returns `{ uri, fileName, mimeType, sizeBytes }`, or null if the user cancels. */
  async pickDocument(mimeTypes = "*/*") {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    return asset
      ? { uri: asset.uri, fileName: asset.name, mimeType: asset.mimeType, sizeBytes: asset.size }
      : null;
  },
};
