import { buildRacer, buildRunSummary } from "../../src/services/headToHead/runSummary";
import { saveCompleteSession } from "../../src/services/headToHead/sessionRecords";
import { createRecord, updateRecord } from "../../src/services/storage/records";
import { getRunDetails } from "../../src/services/storage/runRepository";
import { H2H_SESSIONS, RUNS } from "../../src/services/storage/tables";
import { simulateRun } from "./demoRuns";
import { DEMO_OPPONENTS } from "./seasonPlan";

const simulateOpponentSummary = (opponent, options) => {
  const { fields, analysis } = simulateRun({ ...options, mode: "h2h", model: opponent.model });
  return buildRunSummary({ ...opponent, ...fields, ...analysis, status: "saved" });
};

/** Gives a saved Head-to-Head run its session, which the fault "peerLost" leaves aborted. */
export const insertDemoSession = async (
  transaction,
  { runId, fault, opponentKey = "sam", opponentReactionMs, getRandom },
) => {
  const run = await getRunDetails(transaction, runId);
  const opponent = DEMO_OPPONENTS[opponentKey];
  const isComplete = fault !== "peerLost";
  const opponentOptions = { startedAt: run.startedAt, reactionMs: opponentReactionMs, getRandom };
  const session = await createRecord(transaction, H2H_SESSIONS, {
    hostDeviceId: transaction.createId(),
    peerDeviceId: transaction.createId(),
    isHost: true,
    laneHost: "left",
    state: isComplete ? "saving" : "aborted",
    localSaved: true,
    opponent: buildRacer(opponent),
    localRunSummary: buildRunSummary(run),
    peerRunSummary: isComplete ? simulateOpponentSummary(opponent, opponentOptions) : null,
  });
  if (isComplete) await saveCompleteSession(transaction, session.id);
  await updateRecord(transaction, RUNS, runId, { h2hSessionId: session.id });
};

/** Replaces every driver and vehicle name in the session with getName(name). */
export const renameRacers = (transaction, session, getName) => {
  const renameRacer = (racer) => ({
    ...racer,
    name: getName(racer.name),
    vehicleName: getName(racer.vehicleName),
  });
  const renameSummary = (summary) => summary && { ...summary, racer: renameRacer(summary.racer) };
  return updateRecord(transaction, H2H_SESSIONS, session.id, {
    opponent: renameRacer(session.opponent),
    localRunSummary: renameSummary(session.localRunSummary),
    peerRunSummary: renameSummary(session.peerRunSummary),
  });
};
