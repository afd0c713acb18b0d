import { Notice } from "../../components/Notice";
import { findLaneChange } from "../../services/headToHead/runSummary";

const TEXTS_BY_CHANGE = {
  recovered: {
    icon: "download",
    title: "Your pass arrived after the race",
    message:
      "The slip above stays as it was when the race ended, so your lane says Failed. This is the whole pass, downloaded since.",
  },
  retimed: {
    icon: "timer-refresh-outline",
    title: "Timed again since the race",
    message:
      "The slip above keeps the times of the day. These come from Slipline's current timing.",
  },
};

/** Explains why a Head-to-Head run differs from its lane on the dual slip, which never changes. */
export const FrozenLaneNotice = ({ run }) => {
  const change = findLaneChange(run);
  return change && <Notice {...TEXTS_BY_CHANGE[change]} />;
};
