import { buildResultRows, buildSegmentRows } from "../../../src/services/comparison/comparisonRows";
import { describeComparison } from "../../../src/services/comparison/describeComparison";
import { listSetupDifferences } from "../../../src/services/comparison/setupDifferences";
import { UNIT_SYSTEMS } from "../../../src/utils/units";

const { metric } = UNIT_SYSTEMS;

const buildPass = ({ splitsMs = [400, 1400, 2100], trapKmh = 110, ...fields } = {}) => ({
  mode: "drag",
  status: "saved",
  quality: "good",
  trace: [],
  reactionMs: null,
  redLight: fields.reactionMs < 0,
  finishElapsedMs: splitsMs.at(-1) ?? null,
  splits: splitsMs.map((elapsedMs, index) => ({
    distanceFt: [6, 66, 132][index],
    elapsedMs,
    speedKmh: trapKmh,
  })),
  stats: { maxSpeedKmh: trapKmh, peakAccelG: 2.4, distanceM: 40, elevationChangeM: 1 },
  vehicle: { name: "Blue Nova" },
  setup: { pinion: 23, spur: 84 },
  ...fields,
});

const buildSpeedRun = (resultSpeedKmh) =>
  buildPass({ mode: "speedRun", splitsMs: [], trapKmh: resultSpeedKmh, resultSpeedKmh });

/** Maps each label to its cells' texts, with an asterisk on the best. */
const formatRows = (rows) =>
  Object.fromEntries(
    rows.map(({ label, cells }) => [
      label,
      cells.map(({ text, isBest }) => text + (isBest ? "*" : "")),
    ]),
  );
const getResults = (...runs) => formatRows(buildResultRows(runs, metric));

const getDescription = (...runs) => {
  const { title, message } = describeComparison(runs, metric);
  return `${title}. ${message}`.replaceAll("\u00A0", " ");
};

describe("result rows", () => {
  test("the lowest time and the highest speed are best", () => {
    const results = getResults(
      buildPass(),
      buildPass({ splitsMs: [390, 1410, 2120], trapKmh: 112 }),
    );

    expect(results).toMatchObject({
      "6 ft": ["0.400", "0.390*"],
      "132 ft": ["2.100*", "2.120"],
      "Trap, km/h": ["110.0", "112.0*"],
    });
  });

  test("a red light is never the best reaction", () => {
    const results = getResults(buildPass({ reactionMs: -20 }), buildPass({ reactionMs: 300 }));

    expect(results.Reaction).toEqual(["−0.020", "0.300*"]);
  });

  test("two red lights leave no best reaction", () => {
    const results = getResults(buildPass({ reactionMs: -20 }), buildPass({ reactionMs: -5 }));

    expect(results.Reaction).toEqual(["−0.020", "−0.005"]);
  });

  test("values that display alike share the best", () => {
    const results = getResults(...[110.01, 110.04, 109].map((trapKmh) => buildPass({ trapKmh })));

    expect(results["Trap, km/h"]).toEqual(["110.0*", "110.0*", "109.0"]);
  });

  test("an incomplete pass has blank splits and is compared by top speed", () => {
    const results = getResults(buildPass(), buildPass({ splitsMs: [], trapKmh: 60 }));

    expect(results).toMatchObject({ "132 ft": ["2.100", "—"], "Top, km/h": ["110.0*", "60.0"] });
  });

  test("Speed Runs have no split rows", () => {
    const results = getResults(buildSpeedRun(150), buildSpeedRun(160));

    expect(Object.keys(results)).toEqual(["Top, km/h", "Peak G", "Distance, m", "Elevation, m"]);
  });
});

test("a segment time is the difference between two marks", () => {
  const rows = buildSegmentRows([buildPass(), buildPass({ splitsMs: [420, 1410, 2120] })]);

  expect(formatRows(rows)).toEqual({
    "0–6 ft": ["0.400*", "0.420"],
    "6–66 ft": ["1.000", "0.990*"],
    "66–132 ft": ["0.700*", "0.710"],
  });
});

describe("a run that lacks a mark", () => {
  const splits = [
    { distanceFt: 6, elapsedMs: 420, speedKmh: 30 },
    { distanceFt: 132, elapsedMs: 2120, speedKmh: 110 },
  ];

  test("has a blank at that mark only", () => {
    expect(getResults(buildPass(), buildPass({ splits }))).toMatchObject({
      "66 ft": ["1.400", "—"],
      "132 ft": ["2.100*", "2.120"],
    });
  });

  test("is compared over the segments that both runs have", () => {
    const rows = buildSegmentRows([buildPass(), buildPass({ splits })]);

    expect(Object.keys(formatRows(rows))).toEqual(["0–6 ft", "6–132 ft"]);
  });
});

describe("describeComparison", () => {
  test.each([
    [
      [421, 1425, 2127],
      "A gained it at the launch. 0.021 s of its 0.027 s lead over B came in the first 6 ft.",
    ],
    [
      [400, 1370, 2070],
      "B gained it mid-track. All of its 0.030 s lead over A came between 6 and 66 ft.",
    ],
    [
      [390, 1385, 2125],
      "A gained it at the top end. It gained 0.040 s on B between 66 and 132 ft and lost 0.015 s elsewhere, to finish 0.025 s quicker.",
    ],
    [[390, 1390, 2100], "A and B ran the same ET. Both reached 132 ft in 2.100 s."],
  ])("describes splits of [400,1400,2100] against %j", (splitsMs, expected) => {
    expect(getDescription(buildPass(), buildPass({ splitsMs }))).toBe(expected);
  });

  test("compares the two quickest passes of a mixed selection", () => {
    const description = getDescription(
      buildSpeedRun(150),
      buildPass({ splitsMs: [500, 1600, 2400] }),
      buildPass({ splitsMs: [410, 1410, 2110] }),
      buildPass(),
    );

    expect(description).toMatch(/^D gained it .* lead over C /);
  });

  test("names the fastest Speed Run", () => {
    expect(getDescription(buildSpeedRun(150.04), buildSpeedRun(162.36))).toBe(
      "B was fastest. It topped out at 162.4 km/h, 12.4 km/h more than A.",
    );
  });

  test("says that a described pass has degraded data", () => {
    const degradedPass = buildPass({ splitsMs: [400, 1370, 2070], quality: "degraded" });

    expect(getDescription(buildPass(), degradedPass)).toBe(
      "B gained it mid-track (B degraded). All of its 0.030 s lead over A came between 6 and 66 ft.",
    );
  });

  test("says that a described Speed Run is not counted", () => {
    expect(getDescription({ ...buildSpeedRun(160), isExcluded: true }, buildSpeedRun(150))).toBe(
      "A was fastest (A not counted). It topped out at 160.0 km/h, 10.0 km/h more than B.",
    );
  });

  test("has no caveat for a run that it does not describe", () => {
    const slowPass = buildPass({ splitsMs: [500, 1600, 2400], quality: "degraded" });

    expect(describeComparison([buildPass(), buildPass(), slowPass], metric).hasCaveat).toBe(false);
  });

  test("claims no lead over a Speed Run without a speed", () => {
    expect(getDescription(buildSpeedRun(150), buildSpeedRun(0))).toMatch(/^No speeds to compare/);
  });

  test("claims no gain over an incomplete pass", () => {
    expect(getDescription(buildPass({ splitsMs: [] }), buildPass())).toBe(
      "Only B has an ET. An incomplete pass has no splits, so compare these runs by speed and G.",
    );
  });
});

test("setup differences list only the fields that differ, grouped by value", () => {
  const runs = [23, 24, 23].map((pinion) => buildPass({ setup: { pinion, spur: 84 } }));

  expect(listSetupDifferences(runs)).toEqual([
    {
      label: "Pinion",
      values: [
        { text: "23T", runIndexes: [0, 2] },
        { text: "24T", runIndexes: [1] },
      ],
    },
  ]);
});
