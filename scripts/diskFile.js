import { openAsBlob, statSync } from "node:fs";

/** Resolves to a file on disk in the shape of a picked file: { size, readBytes }. */
export const openDiskFile = async (path) => {
  // Unlike openAsBlob, statSync names the path of a missing file.
  const { size } = statSync(path);
  const blob = await openAsBlob(path);
  return {
    size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
};
