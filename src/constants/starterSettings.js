const defineNumber = (label, groupKey, unit, step) => ({
  type: "number",
  label,
  groupKey,
  unit,
  step,
});

/** Returns the definitions that "Add setting" offers. temperatureUnit is "°F" or "°C". */
export const listStarterSettings = (temperatureUnit) => [
  defineNumber("Launch power", "esc", "%", 2),
  defineNumber("Ramp time", "esc", "s", 0.05),
  defineNumber("Boost timing", "esc", "°", 1),
  defineNumber("Turbo timing", "esc", "°", 1),
  defineNumber("Current limit", "esc", "A", 5),
  defineNumber("Slipper", "drivetrain", "turns", 0.25),
  defineNumber("Wheelie bar", "chassis", "mm", 0.5),
  defineNumber("Front ride height", "chassis", "mm", 0.5),
  defineNumber("Rear ride height", "chassis", "mm", 0.5),
  { type: "text", label: "Tire prep", groupKey: "tires", unit: null, step: null },
  defineNumber("Warmer temperature", "tires", temperatureUnit, 5),
];

/** The name of each common unit, and the other ways in which racers type it, in lower case. */
export const COMMON_UNITS = new Map([
  ["%", { name: "Percent", aliases: ["percent", "pct"] }],
  ["s", { name: "Seconds", aliases: ["sec", "secs", "second", "seconds"] }],
  ["°", { name: "Degrees", aliases: ["o", "deg", "degree", "degrees"] }],
  ["A", { name: "Amps", aliases: ["amp", "amps"] }],
  ["turns", { name: "Turns", aliases: ["turn"] }],
  ["mm", { name: "Millimeters", aliases: ["millimeters", "millimetres"] }],
  ["g", { name: "Grams", aliases: ["gram", "grams"] }],
  ["T", { name: "Teeth", aliases: ["tooth", "teeth"] }],
  ["°F", { name: "Fahrenheit", aliases: ["f", "°", "° f", "deg", "degrees"] }],
  ["°C", { name: "Celsius", aliases: ["c", "°", "° c", "deg", "degrees"] }],
]);
