import { createRecord } from "../../../src/services/storage/records";
import { TRACKS } from "../../../src/services/storage/tables";
import { getTrackClockOffset, isBeamTimePlausible } from "../../../src/services/tracks/clockOffset";
import { BEAM_TIME_SCHEMA } from "../../../src/services/tracks/trackSchemas";
import { createGarageHarness } from "../../fixtures/garageHarness";

/** Each pass has Slipline's ET of 2,100 ms. */
const loadClockOffset = async (passes) => {
  const { database, insertResult } = await createGarageHarness();
  const { id: trackId } = await database.write((transaction) =>
    createRecord(transaction, TRACKS, { lat: 35, lon: -97 }),
  );
  for (const pass of passes) await insertResult({ trackId, ...pass });
  return database.read((reader) => getTrackClockOffset(reader, trackId));
};

const TWO_PASSES = [{ beamElapsedMs: 2120 }, { beamElapsedMs: 2140 }];

test("three track slips give the mean and the spread", async () => {
  expect(await loadClockOffset([...TWO_PASSES, { beamElapsedMs: 2130 }])).toEqual({
    passCount: 3,
    meanMs: 30,
    spreadMs: 10,
  });
});

test.each([
  ["has no track slip", {}],
  ["is excluded", { beamElapsedMs: 2130, isExcluded: true }],
  ["is degraded", { beamElapsedMs: 2130, quality: "degraded" }],
  ["is of no track", { beamElapsedMs: 2130, trackId: null }],
])("there is no offset when the third pass %s", async (_, pass) => {
  expect(await loadClockOffset([...TWO_PASSES, pass])).toEqual({
    passCount: 2,
    meanMs: null,
    spreadMs: null,
  });
});

test.each([
  [2190, null, null, true],
  [2310, null, null, false],
  [1900, null, null, false],
  [2175, 30, 0, true],
  [2190, 30, 10, false],
  [2190, 30, 20, true],
  [2310, 200, 10, true],
])(
  "beside 2100 ms, beamElapsedMs=%i with meanMs=%p and spreadMs=%p has plausibility %p",
  (beamElapsedMs, meanMs, spreadMs, isPlausible) => {
    const pass = { beamElapsedMs, finishElapsedMs: 2100 };

    expect(isBeamTimePlausible(pass, { meanMs, spreadMs })).toBe(isPlausible);
  },
);

test.each(["2.104", "2,104", " 2.104 s", "2.1042sec"])("the entry %j is 2,104 ms", (text) => {
  expect(BEAM_TIME_SCHEMA.validateSync({ beamElapsedMs: text })).toEqual({ beamElapsedMs: 2104 });
});

test.each(["2104", "0", "-2.1", "2.1.4", "fast"])("the entry %j is rejected", (text) => {
  expect(() => BEAM_TIME_SCHEMA.validateSync({ beamElapsedMs: text })).toThrow("in seconds");
});
