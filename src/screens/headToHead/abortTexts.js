import { describeWriteRemedy } from "../../utils/storageErrors";

/** Returns the { icon, title, message } of an aborted session. */
export const describeAbort = ({ abortReason, saveError, pairing: { opponent } }) =>
  ({
    cancelled: { icon: "close-circle", title: "Race cancelled" },
    peerLeft: {
      icon: "exit-run",
      title: `${opponent.name} left the race`,
      message: "Try again when you are both ready.",
    },
    peerLost: {
      icon: "link-variant-off",
      title: `Lost the link to ${opponent.name}`,
      message: "Keep both phones close together, with Slipline on screen.",
    },
    timeout: {
      icon: "timer-sand-complete",
      title: "The race timed out",
      message: "Try again when both cars are at the line.",
    },
    treeFailed: {
      icon: "traffic-light",
      title: "The phones couldn't share a tree",
      message: "Bring the phones closer together and try again.",
    },
    noTree: { icon: "traffic-light", title: "That pass had no tree" },
    saveFailed: {
      icon: "content-save-alert",
      title: "The race could not be stored",
      message: saveError && describeWriteRemedy(saveError),
    },
  })[abortReason];
