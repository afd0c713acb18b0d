import { useLoggerMemory, useLoggerStatus, usePreflight } from "../../../hooks/useLogger";
import { useScreenReaderAnnouncement } from "../../../hooks/useScreenReaderAnnouncement";
import { formatOptional } from "../../../utils/formatting";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { FittedNumber } from "../../FittedNumber";
import { Icon } from "../../Icon";
import { ListCard } from "../../ListCard";
import { ListRow } from "../../ListRow";
import { ProgressBar } from "../../ProgressBar";
import { getCheckTexts } from "../../recording/preflightTexts";
import { RingGauge } from "../../RingGauge";
import { LoggerProblem } from "./LoggerProblem";

const ACTIVITY_TEXTS = {
  downloading: "Collecting an earlier pass",
  erasing: "Clearing the logger",
};

const CheckRow = ({ check, hasData }) => {
  const { title, requirement, hint, formatValue } = getCheckTexts(check);
  const isFailing = hasData && !check.isPassing;
  const value = formatOptional(check.value, formatValue);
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

const PreflightSummary = ({ preflight }) => {
  const { activity, progress } = useLoggerMemory();
  const { checks, isPassing } = preflight;
  const status = ACTIVITY_TEXTS[activity] ?? describeStatus(preflight);
  useScreenReaderAnnouncement(status);
  const passingCount = checks.filter((check) => check.isPassing).length;

  return (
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
      {activity !== "idle" && <ProgressBar label={ACTIVITY_TEXTS[activity]} fraction={progress} />}
    </Card>
  );
};

/** The five checks, under their live summary or whatever keeps the logger from being used. */
export const PreflightChecks = () => {
  const preflight = usePreflight();
  const loggerStatus = useLoggerStatus();

  return (
    <>
      {loggerStatus === "connected" ? (
        <PreflightSummary preflight={preflight} />
      ) : (
        <LoggerProblem status={loggerStatus} />
      )}
      <ListCard>
        {preflight.checks.map((check) => (
          <CheckRow key={check.id} check={check} hasData={preflight.hasData} />
        ))}
      </ListCard>
    </>
  );
};
