import { MARKS } from "../../constants/timing";
import { formatDecimal } from "../../utils/formatting";
import { KMH_PER_MPS } from "../../utils/units";

/** The x-axis ticks of a chart against distanceM. */
export const MARK_TICKS = MARKS.map(({ distanceFt, distanceM }) => ({
  value: distanceM,
  label: `${distanceFt} ft`,
}));

/** The quantities that can be charted from a trace point, in the racer's units. */
export const CHART_CHANNELS = {
  speed: {
    label: "Speed",
    decimalCount: 1,
    getUnit: (units) => units.speedLabel,
    getValue: (point, units) => units.convertSpeed(point.speedMs * KMH_PER_MPS),
  },
  acceleration: {
    label: "G",
    decimalCount: 2,
    getUnit: () => "G",
    getValue: (point) => point.accelG,
  },
  altitude: {
    label: "Altitude",
    decimalCount: 1,
    getUnit: (units) => units.lengthLabel,
    getValue: (point, units) => units.convertLength(point.altM),
  },
};

export const listChannelOptions = (channelKeys) =>
  channelKeys.map((value) => ({ value, label: CHART_CHANNELS[value].label }));

export const formatChannelValue = (channel, value, units) =>
  `${formatDecimal(value, channel.decimalCount)}\u00A0${channel.getUnit(units)}`;
