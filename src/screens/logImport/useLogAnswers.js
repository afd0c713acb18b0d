import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { LOG_DATE_SCHEMA, parseLogDate } from "./logDateSchema";

/** The altitude answer of a racer who cannot tell the unit. */
export const UNKNOWN_UNIT = "unknown";

const getTimeOffsetMs = (log, dateValues, nowMs) => {
  if (log.hasDate) return 0;
  if (!LOG_DATE_SCHEMA.isValidSync(dateValues, { context: { nowMs } })) return null;
  return parseLogDate(dateValues) - log.recordings[0][0].tMs;
};

/** The log's units and date, each from the file or else from the racer, and null until known. */
export const useLogAnswers = (log, nowMs) => {
  const [speedUnit, setSpeedUnit] = useState(log.speedUnit);
  const [altitudeUnit, setAltitudeUnit] = useState(log.altitudeUnit);
  const dateForm = useForm({
    defaultValues: { date: "", time: "" },
    mode: "onTouched",
    resolver: yupResolver(LOG_DATE_SCHEMA),
    context: { nowMs },
  });
  const timeOffsetMs = getTimeOffsetMs(log, useWatch({ control: dateForm.control }), nowMs);

  // The form revalidates only the edited field, but a new date can also make the time valid.
  const { clearErrors } = dateForm;
  useEffect(() => {
    if (timeOffsetMs !== null) clearErrors();
  }, [clearErrors, timeOffsetMs]);

  return {
    speedUnit,
    setSpeedUnit,
    altitudeUnit,
    setAltitudeUnit,
    isAltitudeUnitMissing: altitudeUnit === null && log.unlabelledAltitude !== null,
    dateForm,
    hasTypedDate: dateForm.formState.isDirty,
    timeOffsetMs,
    conversion: { timeOffsetMs, altitudeUnit: altitudeUnit === UNKNOWN_UNIT ? null : altitudeUnit },
  };
};
