import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { FormField } from "../../components/FormField";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../constants/theme";
import { UNLABELLED_SPEED_UNITS } from "../../services/logImport/logUnits";
import { UNKNOWN_UNIT } from "./useLogAnswers";

const SPEED_OPTIONS = UNLABELLED_SPEED_UNITS.map((unit) => ({ value: unit, label: unit }));
const ALTITUDE_OPTIONS = [
  { value: "ft", label: "Feet" },
  { value: "m", label: "Meters" },
  { value: UNKNOWN_UNIT, label: "Not sure" },
];

const getQuestionColor = (answer) => (answer === null ? "orange" : "blue");

const UnitQuestion = ({ label, options, value, onChange, ...noticeProps }) => (
  <Notice color={getQuestionColor(value)} {...noticeProps}>
    <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
  </Notice>
);

const DateQuestion = ({ answers: { dateForm, timeOffsetMs }, nowMs }) => {
  const formatPastDay = (dayCount) => format(subDays(nowMs, dayCount), "yyyy-MM-dd");
  const fillPastDay = (dayCount) =>
    dateForm.setValue("date", formatPastDay(dayCount), { shouldValidate: true, shouldDirty: true });
  const fieldProps = {
    control: dateForm.control,
    keyboardType: "numbers-and-punctuation",
    autoCorrect: false,
  };

  return (
    <Notice
      icon="calendar-question"
      color={getQuestionColor(timeOffsetMs)}
      title="When was this recorded?"
      message="The log has no clear date. Yours decides which setup gets these runs."
    >
      <Row gap={SPACING.xxl}>
        <TextButton label="Today" onPress={() => fillPastDay(0)} />
        <TextButton label="Yesterday" onPress={() => fillPastDay(1)} />
      </Row>
      <FormField name="date" label="Date" placeholder="YYYY-MM-DD" {...fieldProps} />
      <FormField name="time" label="Time, roughly" placeholder="7:30 PM or 19:30" {...fieldProps} />
    </Notice>
  );
};

/** Asks for each unit, and for the date, that the log does not settle. */
export const LogQuestions = ({ log, answers, nowMs }) => (
  <>
    {!log.hasDate && <DateQuestion answers={answers} nowMs={nowMs} />}
    {log.speedUnit === null && (
      <UnitQuestion
        icon="speedometer"
        title="Which unit is the speed in?"
        message="The log doesn't say. Use the setting of the app that exported it."
        label="Speed unit"
        options={SPEED_OPTIONS}
        value={answers.speedUnit}
        onChange={answers.setSpeedUnit}
      />
    )}
    {log.unlabelledAltitude !== null && (
      <UnitQuestion
        icon="image-filter-hdr"
        title={`Is altitude ${Math.round(log.unlabelledAltitude).toLocaleString("en-US")} in feet or meters?`}
        message={"It doesn't affect your times. “Not sure” leaves the altitude out."}
        label="Altitude unit"
        options={ALTITUDE_OPTIONS}
        value={answers.altitudeUnit}
        onChange={answers.setAltitudeUnit}
      />
    )}
  </>
);
