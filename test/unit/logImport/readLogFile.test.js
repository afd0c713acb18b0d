import { formatSamplesCsv } from "../../../src/services/export/samplesCsv";
import { analyzeLog } from "../../../src/services/logImport/analyzeLog";
import { readLogFile } from "../../../src/services/logImport/readLogFile";
import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import {
  buildSessionSamples,
  convertToDecimalCommas,
  formatRaceBoxCsv,
  formatRtProCsv,
  LOG_START_AT,
  parseLogText,
  RACEBOX_PREAMBLE,
  TIME_FORMATTERS,
} from "../../fixtures/logFiles";
import { buildPassSamples, shiftSamples } from "../../fixtures/samples";

const SAMPLES = buildSessionSamples([2.6]);
const RACEBOX_CSV = formatRaceBoxCsv(SAMPLES);
const RT_PRO_CSV = formatRtProCsv(SAMPLES);
/** The pass model's exact ET, to within 5 ms. */
const EXPECTED_ET_MS = expect.closeTo(2153, -1);

const analyzeText = async (text, mode = "drag") => analyzeLog(await parseLogText(text), mode);
const listEtsMs = async (text) =>
  (await analyzeText(text)).map(({ splits }) => splits.at(-1)?.elapsedMs);
const getFirstSample = async (text) => (await parseLogText(text)).recordings[0][0];
const formatWithTimes = (formatTime) => formatRaceBoxCsv(SAMPLES, { formatTime });
const formatWithDate = (date) =>
  formatWithTimes((tMs) => `${date} ${TIME_FORMATTERS.local(tMs).slice(11)}`);
const mapLines = (text, mapLine) => `${text.trimEnd().split("\n").map(mapLine).join("\n")}\n`;
const replaceCell = (text, { rowNumber, columnIndex, value }) =>
  mapLines(text, (line, index) =>
    index + 1 === rowNumber ? line.split(",").with(columnIndex, value).join(",") : line,
  );

describe("gives the same pass for", () => {
  test.each([
    ["a RaceBox CSV", RACEBOX_CSV],
    ["unlabelled mph", formatRaceBoxCsv(SAMPLES, { speedUnit: "mph" })],
    ["a preamble and local times", RACEBOX_PREAMBLE + formatWithTimes(TIME_FORMATTERS.local)],
    ["elapsed seconds", formatWithTimes(TIME_FORMATTERS.elapsed)],
    ["the columns KPH, X, Y and Z", RACEBOX_CSV.replace("Speed", "KPH").replaceAll("GForce", "")],
    [
      "Speed (m/s)",
      formatRaceBoxCsv(SAMPLES, { speedUnit: "m/s" }).replace("Speed", "Speed (m/s)"),
    ],
    ["bike mode", RACEBOX_CSV.replace("GForceY", "LeanAngle")],
    ["an RT Pro CSV", RT_PRO_CSV],
    ["semicolons and decimal commas", convertToDecimalCommas(RACEBOX_PREAMBLE + RACEBOX_CSV)],
    ["quoted decimal commas", RT_PRO_CSV.replaceAll(".", ",")],
    ["tabs", RACEBOX_CSV.replaceAll(",", "\t")],
    ["upper case", RT_PRO_CSV.toUpperCase()],
    ["a byte order mark", `\uFEFF${RT_PRO_CSV}`],
    ["title and empty rows", `Saturday, lane 2\n\n${RACEBOX_CSV.replaceAll("\n", "\n,,,\n")}`],
    ["a row of units", RACEBOX_CSV.replace("\n", "\n,UTC,deg,deg,m,km/h\n")],
    ["mixed line ends", mapLines(RT_PRO_CSV, (line, index) => (index % 2 ? line : `${line}\r`))],
    ["reordered columns", mapLines(RACEBOX_CSV, (line) => line.split(",").reverse().join(","))],
    ["times as mm:ss.000", formatWithTimes((tMs) => TIME_FORMATTERS.local(tMs).slice(14))],
    ["every row twice", mapLines(RACEBOX_CSV, (line) => `${line}\n${line}`)],
    ["a file cut short within its last row", RT_PRO_CSV.slice(0, -30)],
  ])("%s", async (_, text) => {
    expect(await listEtsMs(text)).toEqual([EXPECTED_ET_MS]);
  });
});

test("reproduces every value of Slipline's samples export", async () => {
  const { samples } = analyzeRun({ mode: "drag", samples: SAMPLES });

  const log = await parseLogText(formatSamplesCsv(samples));

  expect(log).toMatchObject({ speedUnit: "m/s", altitudeUnit: "m", hasDate: true });
  expect(samples).toMatchObject(log.recordings[0]);
});

test("loses no row at chunk boundaries, even with line breaks inside cells", async () => {
  const samples = buildSessionSamples(Array(25).fill(2.6));

  const log = await parseLogText(formatRtProCsv(samples).replaceAll("TEST", "two\nlines"));

  expect(log.recordings.map((recording) => recording.length)).toEqual([samples.length]);
});

test("reports increasing progress while it reads a long log", async () => {
  const fractions = [];

  await parseLogText(formatRaceBoxCsv(buildSessionSamples(Array(10).fill(2.6))), (fraction) =>
    fractions.push(fraction),
  );

  expect(new Set(fractions).size).toBeGreaterThan(5);
  expect(fractions).toEqual(fractions.toSorted());
});

describe("units", () => {
  test("leaves the speed unit open in a log without positions", async () => {
    const log = await parseLogText(formatRaceBoxCsv(SAMPLES, { formatCoordinate: () => "" }));

    expect(log.speedUnit).toBeNull();
  });

  test.each([5, 4, 3])(
    "never takes km/h for mph when coordinates have %i decimals",
    async (decimalCount) => {
      const formatCoordinate = (degrees) => degrees.toFixed(decimalCount);

      const log = await parseLogText(
        formatRaceBoxCsv(buildSessionSamples([0.3]), { formatCoordinate }),
      );

      expect(["km/h", null]).toContain(log.speedUnit);
    },
  );

  test("leaves an unlabelled altitude's unit open", async () => {
    expect(await parseLogText(RACEBOX_CSV)).toMatchObject({
      altitudeUnit: null,
      unlabelledAltitude: 350,
    });
  });
});

describe("dates", () => {
  test.each([
    ["UTC times", RACEBOX_CSV],
    ["times with a zone offset", formatWithTimes((tMs) => `${TIME_FORMATTERS.local(tMs)}-07:00`)],
    ["local times and a preamble", RACEBOX_PREAMBLE + formatWithTimes(TIME_FORMATTERS.local)],
    ["elapsed seconds and a preamble", RACEBOX_PREAMBLE + formatWithTimes(TIME_FORMATTERS.elapsed)],
    [
      "epoch seconds",
      formatWithTimes((tMs) => (tMs / 1000).toFixed(3)).replace("Time", "Time (s)"),
    ],
    ["RT Pro's utc column", formatRtProCsv(SAMPLES, { formatUtc: TIME_FORMATTERS.utc })],
  ])("come from %s", async (_, text) => {
    expect((await getFirstSample(text)).tMs).toBe(Date.parse("2026-08-15T21:52:07Z"));
  });

  test.each([
    { zoneHours: -7, delayMinutes: 14 },
    { zoneHours: -7, delayMinutes: 47 },
    { zoneHours: 9.5, delayMinutes: 14 },
    { zoneHours: 5.75, delayMinutes: 0 },
  ])(
    "are right in zone $zoneHours when the rows begin $delayMinutes minutes after Date UTC",
    async ({ zoneHours, delayMinutes }) => {
      const shiftMs = (zoneHours * 60 + delayMinutes) * 60_000;
      const rows = formatWithTimes((tMs) => TIME_FORMATTERS.utc(tMs + shiftMs).replace("Z", ""));

      expect((await getFirstSample(RACEBOX_PREAMBLE + rows)).tMs).toBe(
        LOG_START_AT + delayMinutes * 60_000,
      );
    },
  );

  test.each(["2026-08-15", "8/15/2026", "15/08/2026", "15.08.2026", "15 Aug 2026"])(
    "such as %s are in the phone's zone when the log names none",
    async (date) => {
      expect((await getFirstSample(formatWithDate(date))).tMs).toBe(
        Date.parse("2026-08-15T14:52:07-05:00"),
      );
    },
  );

  test.each([
    ["elapsed seconds", RT_PRO_CSV],
    ["a day and month that can be swapped", formatWithDate("01/02/2026")],
  ])("stay open for %s", async (_, text) => {
    expect((await parseLogText(text)).hasDate).toBe(false);
  });
});

describe("recordings", () => {
  test("stay apart, in file order, when elapsed time starts again", async () => {
    const text = formatRtProCsv([...SAMPLES, ...buildPassSamples({ startAt: LOG_START_AT })]);

    const [first, second] = await analyzeText(text);

    expect(await listEtsMs(text)).toEqual([EXPECTED_ET_MS, EXPECTED_ET_MS]);
    expect(second.launchAt).toBeGreaterThan(first.launchAt);
  });

  test("end at a long gap, so that it cannot complete a pass that was cut off", async () => {
    const cutOffSamples = buildPassSamples({ startAt: LOG_START_AT }).slice(0, 100);

    const text = formatRaceBoxCsv([...cutOffSamples, ...shiftSamples(SAMPLES, 600_000)]);

    expect(await listEtsMs(text)).toEqual([undefined, EXPECTED_ET_MS]);
  });
});

describe("quality", () => {
  test("is good without an accuracy column", async () => {
    expect(await analyzeText(RACEBOX_CSV)).toMatchObject([{ quality: "good" }]);
  });

  test("is degraded by rows without a fix", async () => {
    const samples = SAMPLES.map((sample) => ({
      ...sample,
      hasFix: sample.speedMs < 15 || sample.speedMs > 19,
    }));

    expect(await analyzeText(formatRtProCsv(samples).toUpperCase())).toMatchObject([
      { qualityReasons: ["sampleGap"] },
    ]);
  });

  test("is degraded when the labelled unit contradicts the positions", async () => {
    expect(await analyzeText(RACEBOX_CSV.replace("Speed", "MPH"))).toMatchObject([
      { qualityReasons: ["distanceMismatch"] },
    ]);
  });
});

describe("refuses", () => {
  test.each([
    [
      "whole seconds",
      formatWithTimes((tMs) => TIME_FORMATTERS.local(tMs).slice(0, 19)),
      "timeFractionsLost",
    ],
    ["whole minutes", formatWithTimes(() => "8/15/2026 14:52"), "timeFractionsLost"],
    [
      "tenths of a second",
      formatWithTimes((tMs) => TIME_FORMATTERS.local(tMs).slice(14, 21)),
      "timeFractionsLost",
    ],
    ["an empty file", " \n", "logEmpty"],
    ["a header without rows", formatRaceBoxCsv([]), "logEmpty"],
    ["a file of another kind", '{"schemaVersion":1}', "headerMissing"],
    ["decimal commas between commas", RACEBOX_CSV.replaceAll(".", ","), "malformedRow"],
    [
      "a quote that swallows later rows",
      replaceCell(RACEBOX_CSV, { rowNumber: 9, columnIndex: 0, value: '"8' }),
      "malformedRow",
    ],
    [
      "more than 200,000 rows, before it parses one",
      `Time,KPH\n${"0,fast\n".repeat(200_000)}`,
      "logTooLarge",
    ],
    ["a row that never ends", `Time,KPH\n0,1\n${"1".repeat(200_000)}`, "malformedRow"],
  ])("%s", async (_, text, code) => {
    await expect(parseLogText(text)).rejects.toMatchObject({ code });
  });

  test.each([
    { column: "Speed", columnIndex: 5, value: "04. Mai" },
    { column: "Latitude", columnIndex: 2, value: "352000001" },
    { column: "Time", columnIndex: 1, value: "2026-13-15T21:52:07.280Z" },
  ])("$value as $column, and names the cell", async ({ column, columnIndex, value }) => {
    const text = replaceCell(RACEBOX_CSV, { rowNumber: 9, columnIndex, value });

    await expect(parseLogText(text)).rejects.toMatchObject({
      code: "invalidValue",
      details: { rowNumber: 9, column, value },
    });
  });

  test("a file over 64 MB without reading it", async () => {
    const file = { size: 64_000_001, readBytes: jest.fn() };

    await expect(readLogFile(file)).rejects.toMatchObject({ code: "logTooLarge" });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
