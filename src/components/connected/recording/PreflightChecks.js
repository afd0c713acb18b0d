import { useNavigation } from "@react-navigation/native";
import { ROUTES } from "../../../constants/routes";
import { useLoggerMemory, useLoggerState, usePreflight } from "../../../hooks/useLogger";
import { useScreenReaderAnnouncement } from "../../../hooks/useScreenReaderAnnouncement";
import { isLoggerSetUp } from "../../../services/logger/setupChecklist";
import { MISSING_VALUE } from "../../../utils/formatting";
import { describeWriteRemedy } from "../../../utils/storageErrors";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { Card } from "../../Card";
import { FittedNumber } from "../../FittedNumber";
import { Icon } from "../../Icon";
import { ListCard } from "../../ListCard";
import { ListRow } from "../../ListRow";
import { Notice } from "../../Notice";
import { ProgressBar } from "../../ProgressBar";
import { getCheckTexts } from "../../recording/preflightTexts";
import { RingGauge } from "../../RingGauge";

const ACTIVITY_TEXTS = {
  downloading: "Collecting an earlier pass",
  erasing: "Clearing the logger",
};

const CheckRow = ({ check, hasData }) => {
  const { title, requirement, hint, formatValue } = getCheckTexts(check);
  const isFailing = hasData && !check.isPassing;
  const value = check.value === null ? MISSING_VALUE : formatValue(check.value);
  const subtitle = isFailing ? `${requirement}. ${hint}` : requirement;

  let result = { word: "waiting", name: "circle-outline", color: "secondaryText" };
  if (check.isPassing) result = { word: "pass", name: "check-circle", color: "green" };
  if (isFailing) result = { word: "fail", name: "alert-circle", color: "red" };

  return (
    <ListRow
      accessible
      aria-label={`${title}: ${result.word}, ${value}. ${subtitle}`}
      leading={<Icon name={result.name} color={result.color} size={26} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <AppText variant="label" weight="bold" color={isFailing ? "red" : "text"} isNumeric>
          {value}
        </AppText>
      }
    />
  );
};

const describeStatus = ({ checks, hasData, isPassing }) => {
  if (!hasData) return "Waiting for the logger";
  return isPassing
    ? "Ready to run"
    : getCheckTexts(checks.find((check) => !check.isPassing)).status;
};

/** The live summary and the five checks. */
export const PreflightChecks = () => {
  const navigation = useNavigation();
  const preflight = usePreflight();
  const { activity, progress } = useLoggerMemory();
  const isSetUp = useLoggerState(isLoggerSetUp);
  const connectionError = useLoggerState((loggerState) => loggerState.connectionError);

  const { checks, hasData, isPassing } = preflight;
  const status = ACTIVITY_TEXTS[activity] ?? describeStatus(preflight);
  useScreenReaderAnnouncement(status);
  const passingCount = checks.filter((check) => check.isPassing).length;

  return (
    <>
      {!isSetUp && (
        <Notice
          icon="bluetooth-off"
          color="orange"
          title="Logger not connected"
          message={
            connectionError
              ? describeWriteRemedy(connectionError)
              : "It reconnects by itself once it has power and is close."
          }
        >
          <Button
            label="Logger Setup"
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.loggerSetup, { isFromPreflight: true })}
          />
        </Notice>
      )}
      <Card>
        <RingGauge
          size={150}
          fraction={passingCount / checks.length}
          color={isPassing ? "green" : "orange"}
        >
          <FittedNumber value={`${passingCount}/${checks.length}`} size={40} />
          <AppText variant="caption" color="secondaryText" maxScale={1.2}>
            checks pass
          </AppText>
        </RingGauge>
        <AppText variant="label" align="center">
          {status}
        </AppText>
        {activity !== "idle" && (
          <ProgressBar label={ACTIVITY_TEXTS[activity]} fraction={progress} />
        )}
      </Card>
      <ListCard>
        {checks.map((check) => (
          <CheckRow key={check.id} check={check} hasData={hasData} />
        ))}
      </ListCard>
    </>
  );
};
