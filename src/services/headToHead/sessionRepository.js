import {
  createRecord,
  getRecord,
  selectFirstRecord,
  selectRecords,
  updateRecord,
} from "../storage/records";
import { getRunDetails } from "../storage/runRepository";
import { H2H_SESSIONS, RUNS } from "../storage/tables";
import { buildRunSummary } from "./runSummary";

/** Rejects when the id exists, so that a host cannot name, and then change, an earlier session. */
export const createSession = (transaction, pairing) =>
  createRecord(transaction, H2H_SESSIONS, { ...pairing, id: pairing.sessionId, state: "lobby" });

/** Resolves to the updated record. */
export const updateSession = async (transaction, sessionId, fields) => {
  await updateRecord(transaction, H2H_SESSIONS, sessionId, fields);
  return getRecord(transaction, H2H_SESSIONS, sessionId);
};

export const readRunSummary = async (reader, runId) =>
  buildRunSummary(await getRunDetails(reader, runId));

/**
 * Marks an incomplete session aborted, or deletes it when it has no run, and resolves to its record.
 * The local lane follows the run unless the summaries were already exchanged.
 */
export const saveAbortedSession = async (transaction, sessionId) => {
  const session = await getRecord(transaction, H2H_SESSIONS, sessionId);
  if (session === null || session.state === "complete") return session;

  const run = await selectFirstRecord(
    transaction,
    RUNS,
    "WHERE h2hSessionId = ? ORDER BY armedAt DESC",
    [sessionId],
  );
  if (run === null) {
    await transaction.run("DELETE FROM h2hSessions WHERE id = ?", [sessionId]);
    return null;
  }

  const shouldSummarize = !session.localSaved && ["saved", "failed"].includes(run.status);
  return updateSession(transaction, sessionId, {
    state: "aborted",
    localRunSummary: shouldSummarize ? await readRunSummary(transaction, run.id) : undefined,
  });
};

/** Ends the sessions that were open when the app was killed. */
export const abortOpenSessions = async (transaction) => {
  const sessions = await selectRecords(
    transaction,
    H2H_SESSIONS,
    "WHERE state NOT IN ('complete', 'aborted')",
  );
  for (const { id } of sessions) await saveAbortedSession(transaction, id);
};

/** Returns the session with sessionId, or without one the most recent session, or null. */
export const getRematchSession = async (reader, sessionId) => {
  if (sessionId) return getRecord(reader, H2H_SESSIONS, sessionId);
  const run = await selectFirstRecord(reader, RUNS, "WHERE mode = 'h2h' ORDER BY startedAt DESC");
  return run && getRecord(reader, H2H_SESSIONS, run.h2hSessionId);
};
