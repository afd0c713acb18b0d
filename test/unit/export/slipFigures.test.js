import { buildMainFigure, listFigureRows } from "../../../src/screens/share/slipFigures";
import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { MISSING_VALUE } from "../../../src/utils/formatting";
import { UNIT_SYSTEMS } from "../../../src/utils/units";

test.each(["drag", "speedRun"])("the image of a %s run without samples shows no figure", (mode) => {
  const run = { mode, ...analyzeRun({ mode, samples: [] }) };

  const figures = [
    buildMainFigure(run, UNIT_SYSTEMS.imperial),
    ...listFigureRows({ run, trace: [], fastestStretch: null }, UNIT_SYSTEMS.imperial).flat(),
  ];

  expect(figures.map(({ value }) => value)).toEqual([MISSING_VALUE, MISSING_VALUE, MISSING_VALUE]);
});

test("the image of a Speed Run ends with its slope, satellites and accuracy", () => {
  const run = { mode: "speedRun", ...analyzeRun({ mode: "speedRun", samples: [] }) };
  const fastestStretch = { slopePercent: -1.24, satelliteCount: 14, accuracyM: 0.4 };

  const rows = listFigureRows({ run, trace: [], fastestStretch }, UNIT_SYSTEMS.imperial);

  expect(rows.at(-1)).toEqual([
    { label: "Downhill", value: "1.2%" },
    { label: "Satellites", value: "14" },
    { label: "Accuracy, ft", value: "±1.3" },
  ]);
});
