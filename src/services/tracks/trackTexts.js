import { format } from "date-fns/format";
import { SURFACES } from "../../constants/tracks";
import {
  formatDecimal,
  formatDuration,
  formatSignedSeconds,
  joinDetails,
} from "../../utils/formatting";

/** Returns the racer's name for the track. An unnamed track goes by the date of its first run. */
export const formatTrackName = (track) =>
  track.name ?? `Track from ${format(track.createdAt, "MMM d, yyyy")}`;

/** Returns "84" or "29.5", in the scale of `units`. */
export const formatBareTemperature = (temperatureC, units) =>
  formatDecimal(units.temperatureScale.convertFromCelsius(temperatureC), 1).replace(/\.0$/, "");

export const formatTemperature = (temperatureC, units) =>
  `${formatBareTemperature(temperatureC, units)}\u00A0${units.temperatureScale.label}`;

/** Returns "Prepped · 84 °F", or "" for a run without conditions. */
export const formatConditions = ({ surface, trackTemperatureC }, units) =>
  joinDetails(
    SURFACES[surface]?.label,
    trackTemperatureC !== null && formatTemperature(trackTemperatureC, units),
  );

/** Formats a ClockOffset that has a meanMs as "+0.032 ± 0.008 s". */
export const formatClockOffset = ({ meanMs, spreadMs }) =>
  `${formatSignedSeconds(meanMs)} ±\u00A0${formatDuration(spreadMs)}`;
