import { buildRematchOptions } from "../../services/headToHead/lobby";
import { describeAbort } from "./abortTexts";
import { ProblemView } from "./ProblemView";

export const AbortedView = ({ session }) => (
  <ProblemView {...describeAbort(session)} retryOptions={buildRematchOptions(session.pairing)} />
);
