/** The Slipline mark in a 100 × 100 box: a slanted S whose ends run into a speed line and a checkered finish. */
export const BRAND_MARK = {
  gradientColors: ["#2E93FF", "#0047B3"],
  color: "#FFFFFF",
  transform: "translate(50 50) skewX(-14) translate(-50 -50)",
  strokeWidth: 11,
  strokePath: "M61.2 29H43.5a10.5 10.5 0 0 0 0 21h13a10.5 10.5 0 0 1 0 21H36",
  fillPath:
    "M61 23.5h5.5V29H61zM66.5 29H72v5.5h-5.5zM72 23.5h5.5V29H72zM77.5 29H83v5.5h-5.5zM27 65.5h6v11h-6zM21 65.5h3v11h-3z",
};
