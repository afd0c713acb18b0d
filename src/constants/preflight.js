export const MIN_SATELLITE_COUNT = 8;
export const MIN_SAMPLE_RATE_HZ = 10;
export const MIN_BATTERY_PERCENT = 20;
export const MIN_INPUT_VOLTS = 3.7;
export const ZERO_DURATION_MS = 3000;
