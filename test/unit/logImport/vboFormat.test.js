import { analyzeLog } from "../../../src/services/logImport/analyzeLog";
import {
  buildSessionSamples,
  formatRaceBoxCsv,
  formatVbo,
  formatVboTime,
  LOG_START_AT,
  parseLogText,
} from "../../fixtures/logFiles";
import { shiftSamples } from "../../fixtures/samples";

const SAMPLES = buildSessionSamples([2.6]);
const VBO = formatVbo(SAMPLES);

const readSamples = async (text) => (await parseLogText(text)).recordings.flat();
const listEtsMs = async (text) =>
  (await analyzeLog(await parseLogText(text), "drag")).map(({ splits }) => splits.at(-1).elapsedMs);
const formatWithSatellites = (getCount) =>
  formatVbo(SAMPLES.map((sample, index) => ({ ...sample, sats: getCount(index) })));

test.each([
  ["RaceBox's layout", VBO],
  ["a longitude named long", VBO.replace(" lng ", " long ")],
  ["mph", formatVbo(SAMPLES, { speedUnit: "mph" })],
  ["knots", formatVbo(SAMPLES, { speedUnit: "knots" })],
  ["no speed unit", formatVbo(SAMPLES, { speedUnit: "mph" }).replace("velocity mph", "velocity")],
  ["CRLF and trailing spaces", VBO.replaceAll("\n", " \r\n")],
  ["aligned columns", VBO.replaceAll(" +", "   +")],
  ["a last row that is cut short", VBO.slice(0, -40)],
])("%s gives the ET of the CSV", async (_, text) => {
  const [expectedEtMs] = await listEtsMs(formatRaceBoxCsv(SAMPLES));

  expect(await listEtsMs(text)).toEqual([expect.closeTo(expectedEtMs, -0.5)]);
});

test("reads minutes as degrees, with longitudes positive west", async () => {
  expect(VBO).toContain("+2112.00000 +5844.00000");
  expect((await readSamples(VBO))[0]).toMatchObject({ lat: 35.2, lon: -97.4 });
});

describe("times", () => {
  test.each([
    ["day first", "File created on 08/09/2026 @ 21:52", "2026-09-08T21:52:07Z"],
    ["with seconds", "File created on 15/08/2026 at 21:52:05", "2026-08-15T21:52:07Z"],
    ["in a zone a day ahead", "File created on 16/08/2026 at 07:52:05", "2026-08-15T21:52:07Z"],
  ])("take their date from a first line written %s", async (_, firstLine, expectedTime) => {
    const [sample] = await readSamples(formatVbo(SAMPLES, { firstLine }));

    expect(sample.tMs).toBe(Date.parse(expectedTime));
  });

  test("have no date without that line", async () => {
    expect((await parseLogText(formatVbo(SAMPLES, { firstLine: "" }))).hasDate).toBe(false);
  });

  test("continue across midnight", async () => {
    const samples = shiftSamples(SAMPLES, Date.parse("2026-08-15T23:59:55Z") - LOG_START_AT);

    expect((await readSamples(formatVbo(samples))).at(-1).tMs).toBe(samples.at(-1).tMs);
  });

  test("that RaceBox truncated by 10 ms return to the 40 ms interval", async () => {
    const formatTime = (tMs, index) => formatVboTime(index % 7 >= 5 ? tMs - 10 : tMs);

    const samples = await readSamples(formatVbo(SAMPLES, { formatTime }));

    expect(samples.map(({ tMs }) => tMs)).toEqual(SAMPLES.map(({ tMs }) => tMs));
  });
});

describe("satellites", () => {
  test("are counted without the flag bits", async () => {
    expect((await readSamples(formatWithSatellites(() => 0xc0 + 17)))[0].sats).toBe(17);
  });

  test("of zero in the first row do not drop it", async () => {
    const text = formatWithSatellites((index) => (index === 0 ? 0 : 17));

    expect(await readSamples(text)).toHaveLength(SAMPLES.length);
  });

  test("of zero in a later row drop it", async () => {
    const text = formatWithSatellites((index) => (index === 9 ? 0 : 17));

    expect(await readSamples(text)).toHaveLength(SAMPLES.length - 1);
  });
});

test.each([
  ["no velocity column", VBO.replace(" velocity ", " rpm "), "headerMissing"],
  ["no data rows", formatVbo([]), "logEmpty"],
  ["a missing value, which shifts the others", VBO.replace(" +2112.00000", ""), "malformedRow"],
  ["a time of 25 o'clock", VBO.replace("215207.04", "255207.04"), "invalidValue"],
])("a file with %s is refused", async (_, text, code) => {
  await expect(parseLogText(text)).rejects.toMatchObject({ code });
});
