import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

const MIME_TYPES = {
  csv: "text/csv",
  json: "application/json",
  png: "image/png",
  txt: "text/plain",
};

/** Each directory holds only its latest file, so that large backups do not accumulate. */
const resetCacheDirectory = (name) => {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
};

const readFileRange = (file, offset, length) => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
};

/** Resolves to { name, size, readBytes(offset, length) }, or to null when cancelled. */
const pickFile = async () => {
  // Android providers label CSV and JSON inconsistently, so callers validate the content instead.
  const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (result.canceled) return null;

  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  await file.move(resetCacheDirectory("picked"));
  return {
    name,
    size: file.size,
    readBytes: async (offset, length) => readFileRange(file, offset, length),
  };
};

/** File.write's `append` option is avoided: on iOS it raises an NSException on a full disk. */
const appendFileText = (file, text) => {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
};

const createCacheFile = (name) => {
  const file = new File(resetCacheDirectory(`shared${Paths.extname(name)}`), name);
  file.create();
  return file;
};

/** Also resolves when the share sheet is dismissed; neither platform reports the outcome. */
const shareFile = (file) => shareAsync(file.uri, { mimeType: MIME_TYPES[file.extension.slice(1)] });

/** Creates an empty UTF-8 file. `name` ends in an extension of MIME_TYPES. */
const createOutputFile = async (name) => {
  const file = createCacheFile(name);
  return {
    appendText: async (text) => appendFileText(file, text),
    share: () => shareFile(file),
    delete: async () => file.delete(),
  };
};

/** Shares the view as a PNG. The view needs `collapsable={false}`. */
const shareViewImage = async (viewRef, name) => {
  // Android shares only files in the app's own directories, and view-shot may write elsewhere.
  const base64 = await captureRef(viewRef, { format: "png", result: "base64" });
  const file = createCacheFile(name);
  file.write(base64, { encoding: "base64" });
  await shareFile(file);
};

export const files = { pickFile, createOutputFile, shareViewImage };
