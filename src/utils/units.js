export const KMH_PER_MPS = 3.6;
export const KMH_PER_MPH = 1.609344;
export const METRES_PER_FOOT = 0.3048;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** °F = °C × 9 ÷ 5 + 32 */
export const TEMPERATURE_SCALES = {
  celsius: {
    label: "°C",
    convertFromCelsius: (value) => value,
    convertToCelsius: (value) => value,
  },
  fahrenheit: {
    label: "°F",
    convertFromCelsius: (value) => (value * 9) / 5 + 32,
    convertToCelsius: (value) => ((value - 32) * 5) / 9,
  },
};

const createUnitSystem = ({
  speedLabel,
  kmhPerUnit,
  lengthLabel,
  metresPerUnit,
  shortLengthDecimalCount,
  temperatureScale,
}) => {
  const convertSpeed = (speedKmh) => speedKmh / kmhPerUnit;
  const convertLength = (lengthM) => lengthM / metresPerUnit;
  const formatSpeed = (speedKmh, decimalCount = 1) => convertSpeed(speedKmh).toFixed(decimalCount);
  const formatLength = (lengthM) => Math.round(convertLength(lengthM)).toLocaleString("en-US");

  return {
    speedLabel,
    lengthLabel,
    temperatureScale,
    convertSpeed,
    convertLength,
    formatSpeed,
    formatLength,
    formatSpeedWithUnit: (speedKmh) => `${formatSpeed(speedKmh)}\u00A0${speedLabel}`,
    formatLengthWithUnit: (lengthM) => `${formatLength(lengthM)}\u00A0${lengthLabel}`,
    formatShortLengthWithUnit: (lengthM) =>
      `${convertLength(lengthM).toFixed(shortLengthDecimalCount)}\u00A0${lengthLabel}`,
  };
};

export const UNIT_SYSTEMS = {
  imperial: createUnitSystem({
    speedLabel: "mph",
    kmhPerUnit: KMH_PER_MPH,
    lengthLabel: "ft",
    metresPerUnit: METRES_PER_FOOT,
    shortLengthDecimalCount: 0,
    temperatureScale: TEMPERATURE_SCALES.fahrenheit,
  }),
  metric: createUnitSystem({
    speedLabel: "km/h",
    kmhPerUnit: 1,
    lengthLabel: "m",
    metresPerUnit: 1,
    shortLengthDecimalCount: 1,
    temperatureScale: TEMPERATURE_SCALES.celsius,
  }),
};
