import { createRecord, getRecord, selectFirstRecord, selectRecords, updateRecord } from "./records";
import { H2H_SESSIONS, RUNS } from "./tables";

/** Rejects when the id exists, so that a host cannot name, and then change, an earlier session. */
export const createSession = (transaction, pairing) =>
  createRecord(transaction, H2H_SESSIONS, { ...pairing, id: pairing.sessionId, state: "lobby" });

/** Resolves to the updated record. */
export const updateSession = async (transaction, sessionId, fields) => {
  await updateRecord(transaction, H2H_SESSIONS, sessionId, fields);
  return getRecord(transaction, H2H_SESSIONS, sessionId);
};

export const deleteSession = (transaction, sessionId) =>
  transaction.run("DELETE FROM h2hSessions WHERE id = ?", [sessionId]);

/** Returns the session's newest run, or null. */
export const getSessionRun = (reader, sessionId) =>
  selectFirstRecord(reader, RUNS, "WHERE h2hSessionId = ? ORDER BY armedAt DESC", [sessionId]);

export const listOpenSessions = (reader) =>
  selectRecords(reader, H2H_SESSIONS, "WHERE state NOT IN ('complete', 'aborted')");

/** Returns the session with sessionId, or without one the most recent session, or null. */
export const getRematchSession = async (reader, sessionId) => {
  if (sessionId) return getRecord(reader, H2H_SESSIONS, sessionId);
  const run = await selectFirstRecord(reader, RUNS, "WHERE mode = 'h2h' ORDER BY startedAt DESC");
  return run && getRecord(reader, H2H_SESSIONS, run.h2hSessionId);
};
