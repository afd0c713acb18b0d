import { JSONParser, TokenType } from "@streamparser/json";
import { CodedError } from "../../utils/CodedError";
import {
  BACKUP_FORMAT,
  COLLECTION_NAMES,
  MAX_BACKUP_BYTES,
  MAX_NESTING_DEPTH,
  MAX_RECORD_BYTES,
} from "./backupFormat";

const CHUNK_BYTES = 64 * 1024;

const PARSER_PATHS = [
  ...["format", "schemaVersion", "createdAt", "recordCounts"].map((key) => `$.${key}`),
  ...COLLECTION_NAMES.map((name) => `$.${name}.*`),
];

export const assertBackupFormat = ({ format }) => {
  if (format !== BACKUP_FORMAT)
    throw new CodedError("notBackup", `The file is not JSON with format=${BACKUP_FORMAT}`);
};

/** Returns a token listener that throws past MAX_NESTING_DEPTH, before the value is built. */
const createDepthGuard = () => {
  let depth = 0;
  return ({ token }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_NESTING_DEPTH)
      throw new CodedError("backupTooDeep", `Nesting exceeds maxDepth=${MAX_NESTING_DEPTH}`);
  };
};

/**
 * Streams a picked file until its end, or until isDone(header). After each chunk it awaits
 * onChunk(entries, fraction) with the { collectionName, record } that the chunk completed. Resolves
 * to the header fields that were read. Nothing is validated.
 */
export const streamBackup = async (file, { onChunk, isDone = () => false }) => {
  if (file.size === 0) throw new CodedError("backupEmpty", "The file has size=0");
  if (file.size > MAX_BACKUP_BYTES)
    throw new CodedError("backupTooLarge", `size=${file.size} exceeds ${MAX_BACKUP_BYTES} bytes`);

  const header = {};
  const pendingEntries = [];
  const parser = new JSONParser({ paths: PARSER_PATHS, keepStack: false });
  let pendingByteCount = 0;
  parser.onToken = createDepthGuard();
  parser.onValue = ({ key, value, stack }) => {
    pendingByteCount = 0;
    if (stack.length === 1) header[key] = value;
    else pendingEntries.push({ collectionName: stack[1].key, record: value });
  };

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    pendingByteCount += bytes.length;
    if (pendingByteCount > MAX_RECORD_BYTES)
      throw new CodedError("backupRecordTooLarge", `A value exceeds maxBytes=${MAX_RECORD_BYTES}`);
    try {
      parser.write(bytes);
    } catch (error) {
      if (error instanceof CodedError) throw error;
      assertBackupFormat(header);
      throw new CodedError("backupMalformed", `Invalid JSON or UTF-8 after offset=${offset}`);
    }
    await onChunk(pendingEntries.splice(0), (offset + bytes.length) / file.size);
    if (isDone(header)) return header;
  }

  assertBackupFormat(header);
  if (!parser.isEnded)
    throw new CodedError("backupTruncated", `The root object is still open at size=${file.size}`);
  return header;
};
