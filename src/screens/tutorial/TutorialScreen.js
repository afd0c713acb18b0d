import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { TAB_ROLE, Touchable } from "../../components/Touchable";
import { TUTORIAL_PAGES } from "../../components/tutorial/tutorialPages";
import { EASE_MOTION, RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { usePreferences } from "../../hooks/usePreferences";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";

const SWIPE_DISTANCE = 50;
const ENTRY_OFFSET = 120;

const PageDots = ({ pageIndex, onSelect }) => {
  const { colors } = useAppearance();
  return (
    <Row role="tablist" gap={0} style={styles.centered}>
      {TUTORIAL_PAGES.map(({ title }, index) => (
        <Touchable
          key={title}
          role={TAB_ROLE}
          aria-label={`Page ${index + 1} of ${TUTORIAL_PAGES.length}`}
          aria-selected={index === pageIndex}
          style={styles.centered}
          onPress={() => onSelect(index)}
        >
          <View
            style={[
              styles.dot,
              index === pageIndex
                ? { width: 28, backgroundColor: colors.blue }
                : { backgroundColor: colors.inputBorder },
            ]}
          />
        </Touchable>
      ))}
    </Row>
  );
};

export const TutorialScreen = ({ navigation }) => {
  const { tutorialPage: pageIndex, setPreferences } = usePreferences();
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    setPreferences({ hasSeenTutorial: true });
  }, [setPreferences]);

  useScreenReaderAnnouncement(TUTORIAL_PAGES[pageIndex].title);

  const handleSelectPage = (index) => {
    const isOtherPage = index !== pageIndex && TUTORIAL_PAGES[index] !== undefined;
    if (isOtherPage) setPreferences({ tutorialPage: index, tutorialDone: false });
    const startOffset = isOtherPage ? Math.sign(index - pageIndex) * ENTRY_OFFSET : offset.get();
    offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, EASE_MOTION)));
  };

  const handleNextPage = () => handleSelectPage(pageIndex + 1);

  const handleDone = () => {
    navigation.goBack();
    setPreferences({ tutorialPage: 0, tutorialDone: true });
  };

  const swipe = Gesture.Pan()
    .withTestId("tutorialSwipe")
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) =>
      handleSelectPage(
        Math.abs(translationX) < SWIPE_DISTANCE ? pageIndex : pageIndex - Math.sign(translationX),
      ),
    );

  const { title, Illustration, paragraphs } = TUTORIAL_PAGES[pageIndex];
  const isLastPage = pageIndex === TUTORIAL_PAGES.length - 1;
  const footer = (
    <>
      <PageDots pageIndex={pageIndex} onSelect={handleSelectPage} />
      {isLastPage ? (
        <Button label="Done" onPress={handleDone} />
      ) : (
        <Row>
          <TextButton label="Skip page" style={styles.skipButton} onPress={handleNextPage} />
          <Button label="Next" style={styles.nextButton} onPress={handleNextPage} />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title="Slipline"
      action={<TextButton label="Finish later" onPress={navigation.goBack} />}
      footer={footer}
      contentKey={pageIndex}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.page, pageStyle]}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <Illustration />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="secondaryText" align="center">
              {paragraph}
            </AppText>
          ))}
        </Animated.View>
      </GestureDetector>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.md },
  centered: { alignItems: "center", justifyContent: "center" },
  skipButton: { flexShrink: 1, paddingHorizontal: SPACING.md },
  nextButton: { flexGrow: 1 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
});
