/** What files.pickFile resolves to. `content` is a string or a Uint8Array. */
export const createPickedFile = (name, content) => {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
};

/** The files adapter in memory. `sharedFiles` lists { name, text }, or { name, view } for images. */
export const createFakeFiles = () => {
  const sharedFiles = [];
  const chunksByName = new Map();
  let pickedFile = null;
  let writeError = null;

  const createOutputFile = async (name) => {
    chunksByName.set(name, []);
    return {
      appendText: async (text) => {
        if (writeError) throw writeError;
        chunksByName.get(name).push(text);
      },
      share: async () => {
        sharedFiles.push({ name, text: chunksByName.get(name).join("") });
      },
      delete: async () => {
        chunksByName.delete(name);
      },
    };
  };

  return {
    pickFile: async () => pickedFile,
    createOutputFile,
    shareViewImage: async (viewRef, name) => {
      if (writeError) throw writeError;
      sharedFiles.push({ name, view: viewRef.current });
    },

    sharedFiles,
    listOutputFileNames: () => [...chunksByName.keys()],
    /** Until this is called, the picker is cancelled. */
    setPickedFile: (name, content) => {
      pickedFile = createPickedFile(name, content);
    },
    setWriteError: (error) => {
      writeError = error;
    },
  };
};
