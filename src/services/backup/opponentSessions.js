import { getRecord } from "../storage/records";
import { H2H_SESSIONS } from "../storage/tables";

// The two phones of a race store it under one id, each from its own side. When a backup holds the
// opponent's side, that record is restored under another id, so that each run keeps its own slip.

/** Resolves to a Map from the id of each such session in the record index to its id on this phone. */
export const mapOpponentSessionIds = async (reader, sessionEntries) => {
  const localIds = new Map();
  for (const { id, isHost } of sessionEntries.values()) {
    const localSession = await getRecord(reader, H2H_SESSIONS, id);
    if (localSession && localSession.isHost !== isHost)
      localIds.set(id, `${id}:${isHost ? "host" : "guest"}`);
  }
  return localIds;
};

/** Returns the field, if any, in which a record index entry names such a session, with its new value. */
export const buildSessionIdOverride = (entry, localIds) => {
  const field = entry.collectionName === "h2hSessions" ? "id" : "h2hSessionId";
  return localIds.has(entry[field]) ? { [field]: localIds.get(entry[field]) } : {};
};
