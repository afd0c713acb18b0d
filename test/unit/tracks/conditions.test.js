import { createTrackSchema } from "../../../src/services/tracks/trackSchemas";
import { formatConditions } from "../../../src/services/tracks/trackTexts";
import { UNIT_SYSTEMS } from "../../../src/utils/units";
import { listAllRuns } from "../../fixtures/records";
import { createTrackHarness } from "../../fixtures/trackRuns";

const validateTemperature = (text, unitSystem) =>
  createTrackSchema(UNIT_SYSTEMS[unitSystem]).validateSync({ trackTemperatureC: text })
    .trackTemperatureC;

test.each([
  ["the same day", { offsetHours: 11 }, "prepped"],
  ["the next day", { offsetHours: 13 }, null],
  ["another track", { offsetHours: 1, northM: 5000 }, null],
  ["an earlier hour", { offsetHours: -1 }, null],
])("after a prepped pass, a new pass of %s has the matching surface", async (_, pass, surface) => {
  const phone = await createTrackHarness();
  await phone.saveDetails(await phone.insertPass(), { surface: "prepped" });

  const runId = await phone.insertPass(pass);

  expect((await phone.loadRun(runId)).surface).toBe(surface);
});

test("a late entry reaches the day's later passes, up to the next entry", async () => {
  const phone = await createTrackHarness();
  const runIds = [];
  for (const offsetHours of [0, 1, 2, 3, 4, 24])
    runIds.push(await phone.insertPass({ offsetHours }));
  await phone.saveDetails(runIds[3], { trackTemperatureC: 20 });

  await phone.saveDetails(runIds[1], { trackTemperatureC: 30, surface: "prepped" });

  const runs = await listAllRuns(phone.database);
  expect(runs.map((run) => formatConditions(run, UNIT_SYSTEMS.metric))).toEqual([
    "",
    "Prepped · 30\u00A0°C",
    "Prepped · 30\u00A0°C",
    "Prepped · 20\u00A0°C",
    "Prepped · 20\u00A0°C",
    "",
  ]);
});

test.each([
  ["86", "imperial", 30],
  ["86 °F", "metric", 30],
  ["86℉", "metric", 30],
  [" 30ºc ", "imperial", 30],
  ["29,5", "metric", 29.5],
  ["−3 degrees", "metric", -3],
  ["", "metric", null],
])("the temperature %j in %s units is %p °C", (text, unitSystem, temperatureC) => {
  expect(validateTemperature(text, unitSystem)).toBe(temperatureC);
});

test.each([
  ["warm", "Enter a temperature"],
  ["84", "Use −30\u00A0°C to 80\u00A0°C."],
])("the metric temperature %j is rejected", (text, message) => {
  expect(() => validateTemperature(text, "metric")).toThrow(message);
});
