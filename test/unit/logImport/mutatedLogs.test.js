import fc from "fast-check";
import { formatSamplesCsv } from "../../../src/services/export/samplesCsv";
import { analyzeLog } from "../../../src/services/logImport/analyzeLog";
import { CodedError } from "../../../src/utils/CodedError";
import {
  convertToDecimalCommas,
  formatRaceBoxCsv,
  formatRtProCsv,
  formatVbo,
  LOG_START_AT,
  parseLogText,
  RACEBOX_PREAMBLE,
  TIME_FORMATTERS,
} from "../../fixtures/logFiles";
import { buildPassSamples } from "../../fixtures/samples";

const analyzeText = async (text, mode) => analyzeLog(await parseLogText(text), mode);

test("a mutated log gives finite results or a CodedError", async () => {
  const samples = buildPassSamples({ startAt: LOG_START_AT, restMs: 200 }).slice(0, 70);
  const originalText = fc.constantFrom(
    RACEBOX_PREAMBLE + formatRaceBoxCsv(samples, { formatTime: TIME_FORMATTERS.local }),
    convertToDecimalCommas(formatRaceBoxCsv(samples)),
    formatRtProCsv(samples, { formatUtc: TIME_FORMATTERS.utc }),
    formatSamplesCsv(samples),
    formatVbo(samples),
  );
  const mutation = fc.record({
    offset: fc.oneof(fc.nat(500), fc.nat(9000)),
    deletedLength: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(9000)),
    insertedText: fc.oneof(
      fc.constantFrom(
        "",
        '"',
        ",",
        ";",
        "\n",
        "\r",
        "-",
        ":",
        "9",
        "e308",
        "\0",
        "\uFEFF",
        "Infinity",
      ),
      fc.string({ unit: "binary", maxLength: 6 }),
    ),
  });
  const applyMutation = (text, { offset, deletedLength, insertedText }) =>
    text.slice(0, offset) + insertedText + text.slice(offset + deletedLength);

  const property = fc.asyncProperty(
    originalText,
    fc.array(mutation, { minLength: 1, maxLength: 3 }),
    fc.constantFrom("drag", "speedRun"),
    async (text, mutations, mode) => {
      const analyses = await analyzeText(mutations.reduce(applyMutation, text), mode).catch(
        (error) => {
          expect(error).toBeInstanceOf(CodedError);
          return [];
        },
      );

      const numbers = analyses.flatMap(({ launchAt, splits, stats }) => [
        new Date(launchAt).getTime(),
        ...splits.flatMap(Object.values),
        ...Object.values(stats),
      ]);
      expect(numbers.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 500 });
});
