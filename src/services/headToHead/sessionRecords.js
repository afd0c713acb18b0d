import { getRecord } from "../storage/records";
import { getRunDetails } from "../storage/runRepository";
import {
  deleteSession,
  getSessionRun,
  listOpenSessions,
  updateSession,
} from "../storage/sessionRepository";
import { H2H_SESSIONS } from "../storage/tables";
import { decideRace } from "./raceResult";
import { buildRunSummary } from "./runSummary";

export const readRunSummary = async (reader, runId) =>
  buildRunSummary(await getRunDetails(reader, runId));

/** Stores the result of the exchanged summaries, and resolves to the session's record. */
export const saveCompleteSession = async (transaction, sessionId) => {
  const session = { ...(await getRecord(transaction, H2H_SESSIONS, sessionId)), state: "complete" };
  return updateSession(transaction, sessionId, {
    state: "complete",
    peerSaved: true,
    result: decideRace(session),
  });
};

/**
 * Marks an incomplete session aborted, or deletes it when it has no run, and resolves to its record.
 * The local lane follows the run unless the summaries were already exchanged.
 */
export const saveAbortedSession = async (transaction, sessionId) => {
  const session = await getRecord(transaction, H2H_SESSIONS, sessionId);
  if (session === null || session.state === "complete") return session;

  const run = await getSessionRun(transaction, sessionId);
  if (run === null) {
    await deleteSession(transaction, sessionId);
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
  const sessions = await listOpenSessions(transaction);
  for (const { id } of sessions) await saveAbortedSession(transaction, id);
};
