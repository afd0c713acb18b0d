import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { files } from "../src/adapters/files";

const downloadUrl = (href, name) =>
  Object.assign(document.createElement("a"), { href, download: name }).click();

/** A browser has no share sheet, so shared files are downloaded. */
const browserFiles = {
  pickFile: async () => {
    const result = await getDocumentAsync({ base64: false });
    if (result.canceled) return null;
    const [{ file }] = result.assets;
    return {
      name: file.name,
      size: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  createOutputFile: async (name) => {
    let chunks = [];
    return {
      appendText: async (text) => chunks.push(text),
      share: async () => downloadUrl(URL.createObjectURL(new Blob(chunks)), name),
      delete: async () => (chunks = []),
    };
  },

  shareViewImage: async (viewRef, name) =>
    downloadUrl(await captureRef(viewRef, { format: "png", result: "data-uri" }), name),
};

export const createDevFiles = () => (Platform.OS === "web" ? browserFiles : files);
