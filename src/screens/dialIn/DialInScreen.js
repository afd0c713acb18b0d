import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { TreeTypeRow } from "../../components/connected/recording/TreeTypeRow";
import { DiscardModal } from "../../components/DiscardModal";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { RUN_MODES } from "../../constants/runs";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { useDial, useDialAdvice } from "../../hooks/useDial";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { formatDial } from "../../services/dialIn/dialResult";
import { floorToDialStep } from "../../services/dialIn/dialStatistics";
import { ELAPSED_TIME_SCHEMA } from "../../services/tracks/trackSchemas";
import { joinDetails } from "../../utils/formatting";
import { DialInput } from "./DialInput";
import { DialStrip } from "./DialStrip";
import { describeBeamDial, describeEvidence } from "./dialTexts";

const TITLE = "Dial-in";
const INVALID_DIAL_MESSAGE = "Enter the dial in seconds, like 2.10.";

const getInitialText = (savedDialMs, { suggestedDialMs, lastElapsedMs }) => {
  const dialMs =
    savedDialMs ?? suggestedDialMs ?? (lastElapsedMs && floorToDialStep(lastElapsedMs));
  return dialMs ? formatDial(dialMs) : "";
};

const parseDialMs = (text) =>
  ELAPSED_TIME_SCHEMA.isValidSync(text) ? ELAPSED_TIME_SCHEMA.cast(text) : null;

const Suggestion = ({ suggestedDialMs, dialMs, onSelect }) => (
  <View style={styles.suggestion}>
    {dialMs === suggestedDialMs ? (
      <Pill icon="check" label="Suggested" color="green" />
    ) : (
      <TextButton
        label={`Suggested: ${formatDial(suggestedDialMs)}`}
        variant="detail"
        onPress={onSelect}
      />
    )}
  </View>
);

const DialForm = ({ advice, navigation }) => {
  const { vehicle, timesMs, suggestedDialMs } = advice;
  const { dialMs: savedDialMs, setDialMs } = useDial(vehicle.id);
  const [initialText] = useState(() => getInitialText(savedDialMs, advice));
  const [text, setText] = useState(initialText);
  const [isSaved, setIsSaved] = useState(false);
  const discardPrompt = useDiscardPrompt(text !== initialText && !isSaved);

  // An effect, because the discard prompt must be lifted before the screen is left.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const handleSave = (value) => {
    setDialMs(value);
    setIsSaved(true);
  };

  const dialMs = parseDialMs(text);
  const beamDial = describeBeamDial(advice, dialMs);
  const footer = (
    <Row>
      <Button label="No dial" variant="secondary" onPress={() => handleSave(null)} />
      <Button
        label={dialMs === null ? "Use dial" : `Use ${formatDial(dialMs)}`}
        isDisabled={dialMs === null}
        style={styles.mainButton}
        onPress={() => handleSave(dialMs)}
      />
    </Row>
  );

  return (
    <Screen
      title={TITLE}
      subtitle={joinDetails(RUN_MODES.race.label, vehicle.name)}
      footer={footer}
      onBack={navigation.goBack}
    >
      <Card>
        <DialInput
          text={text}
          dialMs={dialMs}
          error={text === "" ? undefined : INVALID_DIAL_MESSAGE}
          onChangeText={setText}
        />
        {suggestedDialMs !== null && (
          <Suggestion
            suggestedDialMs={suggestedDialMs}
            dialMs={dialMs}
            onSelect={() => setText(formatDial(suggestedDialMs))}
          />
        )}
        {dialMs !== null && timesMs.length > 0 && <DialStrip timesMs={timesMs} dialMs={dialMs} />}
        <AppText variant="detail" color="secondaryText" align="center">
          {describeEvidence(timesMs, dialMs)}
        </AppText>
      </Card>
      {beamDial && <Notice icon="receipt-text-outline" color="green" {...beamDial} />}
      <TreeTypeRow />
      <DiscardModal {...discardPrompt} />
    </Screen>
  );
};

export const DialInScreen = ({ navigation, route }) => {
  const query = useDialAdvice(route.params.vehicleId);

  if (!query.data)
    return <RecordFallbackScreen title={TITLE} query={query} onBack={navigation.goBack} />;
  return <DialForm advice={query.data} navigation={navigation} />;
};

const styles = StyleSheet.create({
  suggestion: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  mainButton: { flex: 1 },
});
