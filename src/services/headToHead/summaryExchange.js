import { createTimer } from "../../utils/timer";
import { updateSession } from "../storage/sessionRepository";
import { readRunSummary } from "./sessionRecords";

const RESEND_INTERVAL_MS = 1000;

/** Exchanges the two run summaries, and calls completeSession once both phones have committed both. */
export const createSummaryExchange = (dependencies) => {
  const { pairing, machine, sendMessage, completeSession, handleSaveError, database, clock } =
    dependencies;
  const resendTimer = createTimer(clock);
  let localRunSummary = null;
  let peerRunSummary = null;
  let isLocalSaved = false;
  let isPeerSaved = false;

  const sendSummary = () => {
    sendMessage({ type: "runSummary", summary: localRunSummary });
    resendTimer.startTimeout(sendSummary, RESEND_INTERVAL_MS);
  };

  const handleCommit = () => {
    isLocalSaved = true;
    sendMessage({ type: "saveAck" });
    if (isPeerSaved) completeSession();
  };

  const commitSummaries = () => {
    const fields = { localRunSummary, peerRunSummary, localSaved: true };
    database
      .write((transaction) => updateSession(transaction, pairing.sessionId, fields))
      .then(handleCommit, handleSaveError);
  };

  const handleLocalSummary = (summary) => {
    if (!machine.isInState("saving")) return;
    localRunSummary = summary;
    sendSummary();
    if (peerRunSummary) commitSummaries();
  };

  /** The first summary is final. A repeat means that the peer still awaits the acknowledgement. */
  const handlePeerSummary = ({ summary }) => {
    if (isLocalSaved) sendMessage({ type: "saveAck" });
    if (peerRunSummary || !machine.isInState("racing", "saving")) return;
    peerRunSummary = summary;
    machine.updateState({ hasPeerSummary: true });
    if (localRunSummary) commitSummaries();
  };

  const handleSaveAck = () => {
    // The peer cannot have saved a summary that was not sent yet.
    if (!localRunSummary) return;
    isPeerSaved = true;
    resendTimer.cancelTimeout();
    if (isLocalSaved) completeSession();
  };

  return {
    startExchange: (runId) =>
      database
        .read((reader) => readRunSummary(reader, runId))
        .then(handleLocalSummary, handleSaveError),
    stopResending: resendTimer.cancelTimeout,
    messageHandlers: { runSummary: handlePeerSummary, saveAck: handleSaveAck },
  };
};
