// Texts for the racer that several screens show, or that are both shown and spoken.
export const OUT_OF_RANGE_MESSAGE = "Out of range. Bring the car back.";
export const NO_ANSWER_MESSAGE = "The logger stopped answering. Move closer and try again.";
