/** Keeps what the phone would speak and vibrate, and whether its screen is held awake. */
export const createFakeFeedback = () => {
  const spokenTexts = [];
  const haptics = [];
  const keepAwakeTags = new Set();
  return {
    spokenTexts,
    haptics,
    speakText: (text) => {
      spokenTexts.push(text);
    },
    isSpeaking: async () => false,
    playHaptic: (type) => {
      haptics.push(type);
    },
    keepScreenAwake: (tag) => {
      keepAwakeTags.add(tag);
      return () => {
        keepAwakeTags.delete(tag);
      };
    },
    isScreenAwake: () => keepAwakeTags.size > 0,
  };
};
