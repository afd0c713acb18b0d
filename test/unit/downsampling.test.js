import { downsamplePoints } from "../../src/utils/downsampling";

const points = Array.from({ length: 15_000 }, (_, x) => ({ x, y: Math.sin(x) }));
const downsampleSeries = (inputPoints) => downsamplePoints(inputPoints, (point) => point.y);

test("15,000 points become at most 600", () => {
  expect(downsampleSeries(points).length).toBeLessThanOrEqual(600);
});

test.each([9, -9])("a single peak of %i is kept", (y) => {
  expect(downsampleSeries(points.with(7777, { x: 7777, y }))).toContainEqual({ x: 7777, y });
});
