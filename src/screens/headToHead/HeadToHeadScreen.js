import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { getOutcomeToast } from "../../components/recording/outcomeToasts";
import { ROUTES } from "../../constants/routes";
import { useToast } from "../../contexts/ToastContext";
import { useAnnouncer } from "../../hooks/useAnnouncements";
import {
  useHeadToHeadActions,
  useLeaveRaceOnClose,
  useRaceSession,
  useRematch,
} from "../../hooks/useHeadToHead";
import { useKeepAwake } from "../../hooks/useRecording";
import { buildResultAnnouncement } from "../../services/headToHead/raceResult";
import { hasOpenRun, hasTimeslip, isRunActive } from "../../services/headToHead/sessionStates";
import { AbortedView } from "./AbortedView";
import { describeAbort } from "./abortTexts";
import { LobbyView } from "./LobbyView";
import { PairedView } from "./PairedView";
import { RaceView } from "./RaceView";
import { SavingView } from "./SavingView";

/** Reports an abort at once, and leaves for the timeslip when the session has closed. */
const useSessionEnd = (session, navigation) => {
  const showToast = useToast();
  const announce = useAnnouncer();
  const isInterrupted = session?.stateName === "aborted" && session.abortReason !== "cancelled";
  const isClosed = session?.isClosed ?? false;

  const handleInterrupted = useEffectEvent(() => {
    const { title } = describeAbort(session);
    announce({ text: `${title}.`, haptic: "warning" });
  });

  const handleClosed = useEffectEvent(() => {
    const { record, runId, runOutcome, saveError } = session;
    if (hasTimeslip(session)) {
      if (record?.state === "complete") announce(buildResultAnnouncement(record));
      if (isInterrupted) showToast({ tone: "info", text: describeAbort(session).title });
      navigation.replace(ROUTES.timeslip, { runId });
    } else if (!isInterrupted || runOutcome === "saveFailed") {
      if (runOutcome) showToast(getOutcomeToast({ outcome: runOutcome, saveError }));
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (isInterrupted) handleInterrupted();
  }, [isInterrupted]);

  useEffect(() => {
    if (isClosed) handleClosed();
  }, [isClosed]);
};

export const HeadToHeadScreen = ({ navigation, route }) => {
  const session = useRaceSession();
  const { cancelRace } = useHeadToHeadActions();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  useKeepAwake();
  useRematch(route.params.runRequest);

  // Android's back button acts as Cancel or Stop waiting.
  usePreventRemove(hasOpenRun(session), () =>
    session.stateName === "saving" ? setIsConfirmingStop(true) : cancelRace(),
  );
  useSessionEnd(session, navigation);
  useLeaveRaceOnClose();

  if (session === null) return <LobbyView />;
  if (isRunActive(session)) return <RaceView session={session} onCancel={cancelRace} />;
  if (hasTimeslip(session)) {
    return (
      <SavingView
        session={session}
        isConfirmingStop={isConfirmingStop}
        onConfirmingStopChange={setIsConfirmingStop}
        onStop={cancelRace}
      />
    );
  }
  if (session.stateName === "aborted") return <AbortedView session={session} />;
  return <PairedView session={session} />;
};
