import { MAX_LOG_ROW_COUNT, MAX_LOG_SIZE_MB } from "../../constants/logImport";
import { QUALITY_REASONS, RUN_MODES, RUN_QUALITIES } from "../../constants/runs";
import { findFinishSplit } from "../../services/runs/splits";
import {
  formatAccelG,
  formatCount,
  formatDuration,
  formatPassCount,
  formatSeconds,
  joinDetails,
} from "../../utils/formatting";

export const IMPORT_TITLE = "Import a log";

export const IMPORT_MODES = {
  drag: {
    label: "Drag passes",
    itemLabel: "Pass",
    formatRunCount: formatPassCount,
    otherModeText: "Saved as a Speed Run",
    emptyTitle: "No passes in this log",
    emptyMessage:
      "A pass starts from a standstill. If the car was already moving, take the log as a Speed Run.",
  },
  speedRun: {
    label: "Speed Run",
    itemLabel: "Run",
    formatRunCount: (count) => formatCount(count, "Speed Run"),
    otherModeText: "Saved as a pass",
    emptyTitle: "No runs in this log",
    emptyMessage: "The car never got up to speed while this was recorded.",
  },
};

const USE_ORIGINAL_TEXT = "Export the log again and import it without opening it in a spreadsheet.";

/** Returns the { title, message } for a log that could not be read. */
export const describeReadError = ({ code, details }) => {
  switch (code) {
    case "logTooLarge":
      return {
        title: "This log is too long",
        message: `Slipline imports up to ${MAX_LOG_SIZE_MB}\u00A0MB and ${formatCount(MAX_LOG_ROW_COUNT, "row")}. Export one session at a time.`,
      };
    case "headerMissing":
      return {
        title: "This isn't a log Slipline knows",
        message:
          "It has no time and speed columns. Choose a VBO file, a CSV from RaceBox or RT Pro, or the samples of a timeslip.",
      };
    case "logEmpty":
      return {
        title: "This log is empty",
        message: "It has no rows with a time, a speed and a satellite fix.",
      };
    case "timeFractionsLost":
      return {
        title: "The times have lost their fractions of a second",
        message: `A pass can't be timed without them. ${USE_ORIGINAL_TEXT}`,
      };
    case "invalidValue":
      return {
        title: `Row ${details.rowNumber} can't be read`,
        message: `Its ${details.column} is “${details.value}”. ${USE_ORIGINAL_TEXT}`,
      };
    case "malformedRow":
      return {
        title: `Row ${details.rowNumber} can't be read`,
        message: `Its values don't line up with the columns. ${USE_ORIGINAL_TEXT}`,
      };
    default:
      return {
        title: "This file couldn't be opened",
        message: "Check that it is a CSV or VBO file and is downloaded to this phone.",
      };
  }
};

export const describeLogUnits = ({ speedUnit, conversion: { altitudeUnit } }) =>
  joinDetails(`Logged in ${speedUnit}`, altitudeUnit && `altitude in ${altitudeUnit}`);

/** Returns a candidate's main `figure`, the `caption` below it, and one line of `details`. */
export const describeCandidateResult = ({ mode, analysis: { splits, stats } }, units) => {
  const distanceText = units.formatLengthWithUnit(stats.distanceM);
  if (!RUN_MODES[mode].hasSplits) {
    return {
      figure: units.formatSpeed(stats.maxSpeedKmh),
      caption: units.speedLabel,
      details: joinDetails(distanceText, `${formatAccelG(stats.peakAccelG)}\u00A0G`),
    };
  }

  const [firstSplit, finishSplit] = [splits[0], findFinishSplit({ splits })];
  return {
    figure: formatSeconds(finishSplit?.elapsedMs),
    caption: units.formatSpeedWithUnit(finishSplit?.speedKmh ?? stats.maxSpeedKmh),
    details: firstSplit
      ? `${firstSplit.distanceFt}\u00A0ft in ${formatDuration(firstSplit.elapsedMs)}`
      : `Covered ${distanceText}`,
  };
};

/** Returns { text, color }, or null for a new run of good quality. */
export const describeCandidateStatus = ({ mode, status, analysis }) => {
  if (status === "saved") return { text: "Already saved", color: "green" };
  if (status === "savedInOtherMode")
    return { text: IMPORT_MODES[mode].otherModeText, color: "green" };
  if (status === "slow") return { text: "Slow. The drive back?", color: "orange" };
  if (analysis.quality === "good") return null;

  const label = status === "untimed" ? "Can't be timed" : RUN_QUALITIES[analysis.quality].label;
  return { text: `${label}. ${QUALITY_REASONS[analysis.qualityReasons[0]]}`, color: "orange" };
};

/** Returns what the racer must do before importing, or null. */
export const describeMissingStep = ({ answers, driver, vehicle, selectedCount }) => {
  if (answers.speedUnit === null) return "Choose the speed unit";
  if (selectedCount === 0) return "Nothing selected";
  if (answers.timeOffsetMs === null) return "Enter the date and time";
  if (answers.isAltitudeUnitMissing) return "Choose the altitude unit";
  if (!driver) return "Add a driver first";
  return vehicle ? null : "Add a vehicle first";
};

export const describeSetupAssignment = ({ selectedCandidates, answers, vehicle }) =>
  selectedCandidates.some(
    ({ analysis }) => analysis.launchAt + answers.timeOffsetMs < vehicle.createdAt,
  )
    ? `Runs from before you added ${vehicle.name} are saved without a setup. They still count for personal bests.`
    : `Each run gets the setup that ${vehicle.name} had at the time.`;

export const describeImportResult = ({ mode, runIds }) =>
  `${IMPORT_MODES[mode].formatRunCount(runIds.length)} imported`;
