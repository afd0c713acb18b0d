import { buildMainFigure, listStatFigures } from "../../../src/screens/share/slipFigures";
import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { MISSING_VALUE } from "../../../src/utils/formatting";
import { UNIT_SYSTEMS } from "../../../src/utils/units";

test.each(["drag", "speedRun"])("the image of a %s run without samples shows no figure", (mode) => {
  const run = { mode, ...analyzeRun({ mode, samples: [] }) };

  const figures = [
    buildMainFigure(run, UNIT_SYSTEMS.imperial),
    ...listStatFigures(run, UNIT_SYSTEMS.imperial),
  ];

  expect(figures.map(({ value }) => value)).toEqual([MISSING_VALUE, MISSING_VALUE, MISSING_VALUE]);
});
