import { setBeamTime } from "../../src/services/corrections/runCorrections";
import { isCountedRun } from "../../src/services/runs/runResults";
import { getRecord } from "../../src/services/storage/records";
import { RUNS } from "../../src/services/storage/tables";
import { saveTrackDetails } from "../../src/services/tracks/trackDetails";
import { moveSamplesNorth } from "../../test/fixtures/samples";

/** Mill Road is where the simulated logger runs. */
const MILL_ROAD = { name: "Mill Road", northM: 0 };
const AIRFIELD = { name: "Old Airfield", northM: 18_000 };

/** How much slower than Slipline the beams read. */
const BEAM_OFFSETS_MS = [24, 37, 31, 41, 28];

/** By the ageDays of the race day. Any other day is at Mill Road, without conditions. */
const VISITS = {
  35: { track: MILL_ROAD, surface: "unprepped", trackTemperatureC: 10 },
  14: { track: AIRFIELD, surface: "unprepped", trackTemperatureC: 20 },
  7: { track: MILL_ROAD, surface: "prepped", trackTemperatureC: 25, hasBeams: true },
  0: { track: MILL_ROAD, surface: "prepped", trackTemperatureC: 30 },
};

const getVisit = (ageDays) => VISITS[ageDays] ?? { track: MILL_ROAD };

export const moveToDemoTrack = (analysis, ageDays) => ({
  ...analysis,
  samples: moveSamplesNorth(analysis.samples, getVisit(ageDays).track.northM),
});

/** Enters the track's name, its conditions and its slip, as the racer would after the run. */
export const enterTrackDetails = async (transaction, { runId, ageDays }) => {
  const { track, hasBeams, ...conditions } = getVisit(ageDays);
  await saveTrackDetails(transaction, { runId, name: track.name, ...conditions });

  const run = await getRecord(transaction, RUNS, runId);
  if (!hasBeams || !isCountedRun(run) || run.finishElapsedMs === null) return;
  const offsetMs = BEAM_OFFSETS_MS[run.finishElapsedMs % BEAM_OFFSETS_MS.length];
  await setBeamTime(transaction, { runId, beamElapsedMs: run.finishElapsedMs + offsetMs });
};
