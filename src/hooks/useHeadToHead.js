import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { buildRematchOptions } from "../services/headToHead/lobby";
import { hasOpenRun } from "../services/headToHead/sessionStates";
import { getRematchSession } from "../services/storage/sessionRepository";
import { useDatabaseQuery } from "./useDatabase";
import { useGuardedMutation } from "./useGuardedMutation";
import { useObservable } from "./useObservable";
import { useRequestedEntry } from "./useRaceEntry";

/** The state of the race session, or null until an opponent is paired. */
export const useRaceSession = () =>
  useObservable(useServices().headToHeadService, ({ session }) => session);

export const useLobby = () => {
  const { lobby } = useServices().headToHeadService;
  const { setHostLane, inviteHost, acceptGuest, declineGuest } = lobby;
  return { ...useObservable(lobby), setHostLane, inviteHost, acceptGuest, declineGuest };
};

export const useHeadToHeadActions = () => {
  const { findOpponent, cancelRace, leaveRace } = useServices().headToHeadService;
  const { driver, vehicle } = useRequestedEntry();
  return {
    findOpponent: (options) => findOpponent({ laneHost: "left", ...options, driver, vehicle }),
    cancelRace,
    leaveRace,
  };
};

/** The screen cannot be closed with an open run, so an unmount then is a remount of the whole app. */
export const useLeaveRaceOnClose = () => {
  const { headToHeadService } = useServices();
  useEffect(
    () => () => {
      if (!hasOpenRun(headToHeadService.getState().session)) headToHeadService.leaveRace();
    },
    [headToHeadService],
  );
};

export const useArmHeadToHeadRun = () =>
  useGuardedMutation({ mutationFn: useServices().headToHeadService.armRun });

/** For a slip's Run again, opens the lobby once with the same opponent, role and lane. */
export const useRematch = ({ isRepeat = false, h2hSessionId = null }) => {
  const { findOpponent } = useHeadToHeadActions();
  const { isLoaded } = useRequestedEntry();
  const { data: session } = useDatabaseQuery(
    ["rematchSession", h2hSessionId],
    (reader) => getRematchSession(reader, h2hSessionId),
    { enabled: isRepeat, gcTime: 0 },
  );
  const canStart = isRepeat && isLoaded && Boolean(session);

  const startRematch = useEffectEvent(() => findOpponent(buildRematchOptions(session)));
  useEffect(() => {
    if (canStart) startRematch();
  }, [canStart]);
};
