import { createTimer } from "../../utils/timer";

export const RESEND_INTERVAL_MS = 300;

/** Exchanges the lanes' lamps. The latest laneStatus is resent, so that a lost one stalls nothing. */
export const createLaneStatusExchange = ({
  clock,
  sendMessage,
  onLocalChange,
  onOpponentChange,
}) => {
  const resendTimer = createTimer(clock);
  let localStatus = { revision: 0, lamps: null };
  let opponentRevision = 0;
  let isStopped = false;

  const sendStatus = () => {
    sendMessage({ type: "laneStatus", ...localStatus });
    resendTimer.startTimeout(sendStatus, RESEND_INTERVAL_MS);
  };

  const reportLamps = ({ preStage, stage, red }) => {
    const lamps = { preStage, stage, red };
    if (isStopped || JSON.stringify(lamps) === JSON.stringify(localStatus.lamps)) return;
    localStatus = { revision: localStatus.revision + 1, lamps };
    sendStatus();
    onLocalChange();
  };

  const handleMessage = ({ revision, lamps }) => {
    if (revision <= opponentRevision) return;
    opponentRevision = revision;
    onOpponentChange(lamps);
  };

  const stopResending = () => {
    isStopped = true;
    resendTimer.cancelTimeout();
  };

  return { reportLamps, handleMessage, stopResending };
};
