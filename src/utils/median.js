import { quantileSorted } from "d3-array";

/** The median of finite numbers, or undefined of none. Without a JIT, d3's median is several times slower. */
export const computeMedian = (values) => quantileSorted(Float64Array.from(values).sort(), 0.5);
