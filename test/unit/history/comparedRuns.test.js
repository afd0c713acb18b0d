import {
  listComparedRuns,
  listComparisonSuggestions,
} from "../../../src/services/comparison/comparisonQueries";
import { buildResultRows } from "../../../src/services/comparison/comparisonRows";
import {
  buildOverlayView,
  getOverlayAxis,
  listOverlayChannelKeys,
} from "../../../src/services/comparison/overlayViews";
import { UNIT_SYSTEMS } from "../../../src/utils/units";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";
import {
  buildCarryLeg,
  buildPassLeg,
  buildPassSamples,
  buildRestLeg,
  buildSpeedRunSamples,
  sampleLegs,
} from "../../fixtures/samples";

const FINISH_DISTANCE_M = 40.234;
const SPEED_RUN = { mode: "speedRun", samples: buildSpeedRunSamples() };

let database;

const definePass = (options) => ({ samples: buildPassSamples(options) });

/** Saves the runs, oldest first, and loads them for comparison. */
const loadRuns = async (...definitions) => {
  ({ database } = await openTestDatabase());
  const garage = await insertGarage(database);
  const runIds = await Promise.all(
    definitions.map((fields, index) =>
      insertRun(database, { ...garage, ...fields, startedAt: index }),
    ),
  );
  return database.read((reader) => listComparedRuns(reader, runIds));
};

const getView = (runs, channelKey, axisKey = "distance") => {
  const units = UNIT_SYSTEMS.metric;
  return buildOverlayView({ runs, channelKey, axis: getOverlayAxis(runs, axisKey, units), units });
};

test("two passes open on the time gap", async () => {
  const runs = await loadRuns(definePass(), definePass());

  expect(listOverlayChannelKeys(runs)).toEqual(["gap", "speed", "acceleration"]);
});

test("against time, a pass's gap ends at its ET with the difference in ET", async () => {
  const runs = await loadRuns(definePass({ peakG: 2.4 }), definePass({ peakG: 2.6 }));

  const lastPoint = getView(runs, "gap", "time").series[0].points.at(-1);

  expect(lastPoint.x).toBeCloseTo(runs[0].finishElapsedMs / 1000, 3);
  expect(lastPoint.y).toBe((runs[0].finishElapsedMs - runs[1].finishElapsedMs) / 1000);
});

test("an event is shaded and named in the color of its run", async () => {
  const runs = await loadRuns(definePass(), definePass({ liftAtM: 27 }));

  const { bands, eventItems } = getView(runs, "gap");

  expect(bands).toEqual([
    {
      startX: expect.closeTo(27, -0.5),
      endX: expect.closeTo(FINISH_DISTANCE_M, 1),
      color: "orange",
    },
  ]);
  expect(eventItems).toMatchObject([
    { label: expect.stringMatching(/^B: Lifted at 2\d\sm$/), color: "orange" },
  ]);
});

test("in metric, the distance ticks of passes are in metres", async () => {
  const { metric } = UNIT_SYSTEMS;
  const runs = await loadRuns(definePass(), definePass());

  const ticks = getOverlayAxis(runs, "distance", metric).listTicks(metric);

  expect(ticks.map(({ label }) => label)).toEqual(["10 m", "20 m", "30 m", "40 m"]);
});

test("Speed Runs are compared by the acceleration times that any of them has", async () => {
  const runs = await loadRuns(SPEED_RUN, { mode: "speedRun", ...definePass({ topSpeedMps: 30 }) });

  const row = buildResultRows(runs, UNIT_SYSTEMS.metric).find(
    ({ label }) => label === "0–150 km/h",
  );

  expect(row.cells.map(({ text }) => text)).toEqual([expect.stringMatching(/^\d\.\d\d$/), "—"]);
});

test("the time gap at the finish is the difference in ET from the quickest pass", async () => {
  const runs = await loadRuns(definePass({ peakG: 2.4 }), definePass({ peakG: 2.6 }));

  const gapsS = getView(runs, "gap").series.map((line) => line.getValueAt(FINISH_DISTANCE_M));

  expect(gapsS).toEqual([(runs[0].finishElapsedMs - runs[1].finishElapsedMs) / 1000, 0]);
});

test("a pass that ended short has no speed at the finish", async () => {
  const runs = await loadRuns(definePass(), definePass({ brakeAtM: 8 }));

  expect(getView(runs, "speed").series[1].getValueAt(FINISH_DISTANCE_M)).toBeNull();
});

test("the time gap needs two complete passes", async () => {
  const runs = await loadRuns(definePass(), definePass({ brakeAtM: 8 }), SPEED_RUN);

  expect(listOverlayChannelKeys(runs)).toEqual(["speed", "acceleration"]);
});

test("a run without a recorded launch is not drawn", async () => {
  const runs = await loadRuns(
    { samples: sampleLegs([buildRestLeg(3000)]) },
    { samples: buildPassSamples().slice(70) },
    definePass(),
  );

  expect(getView(runs, "speed").series).toMatchObject([{ runIndex: 2 }]);
});

test("beside a pass, a Speed Run is cut at 132 ft", async () => {
  const [speedRun] = await loadRuns(SPEED_RUN, definePass());

  expect(speedRun.trace.at(-1).distanceM).toBe(FINISH_DISTANCE_M);
});

test("Speed Runs line up at their launch, however far the car was carried first", async () => {
  const legs = [buildRestLeg(1000), buildPassLeg()];
  const runs = await loadRuns(
    { mode: "speedRun", samples: sampleLegs(legs) },
    { mode: "speedRun", samples: sampleLegs([buildCarryLeg(), ...legs]) },
  );

  const [firstKmh, secondKmh] = getView(runs, "speed").series.map((line) => line.getValueAt(10));

  expect(secondKmh).toBeCloseTo(firstKmh, 0);
});

test("suggestions name each other run once, and never the run itself", async () => {
  const runs = await loadRuns(definePass({ peakG: 2.4 }), definePass({ peakG: 2.6 }));

  const suggestions = await database.read((reader) => listComparisonSuggestions(reader, runs[1]));

  expect(suggestions).toMatchObject([{ kind: "previousBest", run: { id: runs[0].id } }]);
});
