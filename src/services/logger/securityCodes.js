/** Unlocks logger memory. The lock resets on every connection, so an accepted code is stored. */
export const createSecurityCodes = ({ loggerLink, secureStorage }) => {
  const buildStorageKey = (logger) => `loggerCode.${logger.serialNumber}`;

  const unlockWithCode = async (logger, securityCode) => {
    await loggerLink.unlockMemory(securityCode);
    await secureStorage.setItemAsync(buildStorageKey(logger), String(securityCode));
  };

  const unlockWithStoredCode = async (logger) => {
    const storedCode = await secureStorage.getItemAsync(buildStorageKey(logger));
    if (storedCode === null) return;
    try {
      await loggerLink.unlockMemory(Number(storedCode));
    } catch (error) {
      if (error.code !== "loggerRefused") throw error;
      // Repeating a wrong code makes the logger disconnect.
      await secureStorage.deleteItemAsync(buildStorageKey(logger));
    }
  };

  return { unlockWithCode, unlockWithStoredCode };
};
