import { createTimer } from "../../utils/timer";
import { updateSession } from "../storage/sessionRepository";
import { readRunSummary } from "./sessionRecords";

const RESEND_INTERVAL_MS = 1000;

/** Exchanges the two run summaries, and reports when each phone has committed both. */
export const createSummaryExchange = ({
  sessionId,
  database,
  clock,
  sendMessage,
  getSessionState,
  onPeerSummary,
  onLocalSaved,
  onPeerSaved,
  onSaveError,
}) => {
  const resendTimer = createTimer(clock);
  let localRunSummary = null;
  let peerRunSummary = null;

  const sendSummary = () => {
    sendMessage({ type: "runSummary", summary: localRunSummary });
    resendTimer.startTimeout(sendSummary, RESEND_INTERVAL_MS);
  };

  const handleCommit = () => {
    sendMessage({ type: "saveAck" });
    onLocalSaved();
  };

  const commitSummaries = () => {
    const fields = { localRunSummary, peerRunSummary, localSaved: true };
    database
      .write((transaction) => updateSession(transaction, sessionId, fields))
      .then(handleCommit, onSaveError);
  };

  const handleLocalSummary = (summary) => {
    if (getSessionState().stateName !== "saving") return;
    localRunSummary = summary;
    sendSummary();
    if (peerRunSummary) commitSummaries();
  };

  /** The first summary is final. A repeat means that the peer still awaits the acknowledgement. */
  const handlePeerSummary = ({ summary }) => {
    const { stateName, isLocalSaved } = getSessionState();
    if (isLocalSaved) sendMessage({ type: "saveAck" });
    if (peerRunSummary || !["racing", "saving"].includes(stateName)) return;
    peerRunSummary = summary;
    onPeerSummary();
    if (localRunSummary) commitSummaries();
  };

  const handleSaveAck = () => {
    // The peer cannot have saved a summary that was not sent yet.
    if (!localRunSummary) return;
    resendTimer.cancelTimeout();
    onPeerSaved();
  };

  return {
    startExchange: (runId) =>
      database
        .read((reader) => readRunSummary(reader, runId))
        .then(handleLocalSummary, onSaveError),
    stopResending: resendTimer.cancelTimeout,
    messageHandlers: { runSummary: handlePeerSummary, saveAck: handleSaveAck },
  };
};
