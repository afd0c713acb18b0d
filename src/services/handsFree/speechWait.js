import { waitForDelay } from "../../utils/async";

/** A result is read from the database before its speech starts. */
const SPEECH_START_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 250;
/** Longer than any result, so that only a stalled speech engine reaches it. */
const SPEECH_TIMEOUT_MS = 25_000;

/** Resolves once the speech that is about to start has ended. */
export const waitForSpeechEnd = async ({ feedback, clock }) => {
  const deadlineMs = clock.getMonotonicMs() + SPEECH_TIMEOUT_MS;
  await waitForDelay(clock, SPEECH_START_DELAY_MS);
  while (clock.getMonotonicMs() < deadlineMs && (await feedback.isSpeaking()))
    await waitForDelay(clock, POLL_INTERVAL_MS);
};
