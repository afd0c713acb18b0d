import { least } from "d3-array";
import { startOfDay } from "date-fns/startOfDay";
import { TRACK_RADIUS_M } from "../../constants/tracks";
import { computeHaversineDistanceM } from "../../utils/haversine";
import { createRecord, getRecord, selectRecords, updateRecord } from "./records";
import { IS_COUNTED_PASS, IS_FINISHED_RUN } from "./runConditions";
import { RUNS, TRACKS } from "./tables";

/**
 * @typedef {object} Track A row of the tracks table.
 * @property {string} id
 * @property {string | null} name Null until the racer names it.
 * @property {number} lat The start of its first run, in degrees.
 * @property {number} lon
 * @property {boolean} isDuplicate Another phone's record of an older track. It has no runs.
 * @property {number} createdAt The startedAt of its first run.
 * @property {number} updatedAt When it was last named, or 0, so that any name wins a restore.
 */

/** No run of a track is assumed to start farther than this from the track's position. */
const MAX_TRACK_EXTENT_M = 1000;

/** A logger without a fix reports the position 0, 0, and a log can lack either coordinate. */
const START_SAMPLE_JOIN = `JOIN samples ON runId = runs.id AND tMs = (
  SELECT MIN(tMs) FROM samples WHERE runId = runs.id
    AND lat IS NOT NULL AND lon IS NOT NULL AND (lat <> 0 OR lon <> 0))`;

/** Lists { id, startedAt, lat, lon } of the runs that match `condition` and have a position. */
const listRunStarts = (reader, condition, parameters) =>
  reader.getAll(
    `SELECT id, startedAt, lat, lon FROM runs ${START_SAMPLE_JOIN}
     WHERE ${condition} ORDER BY startedAt, id`,
    parameters,
  );

const filterWithinDistance = (positions, origin, distanceM) =>
  positions.filter((position) => computeHaversineDistanceM(origin, position) <= distanceM);

const findNearestTrack = (tracks, position) =>
  least(filterWithinDistance(tracks, position, TRACK_RADIUS_M), (track) =>
    computeHaversineDistanceM(position, track),
  );

/** Returns the track that has a run within TRACK_RADIUS_M of `start`, or undefined. */
const findTrack = async (reader, start) => {
  const tracks = await selectRecords(reader, TRACKS, "WHERE isDuplicate = 0");
  const nearestTrack = findNearestTrack(tracks, start);
  if (nearestTrack) return nearestTrack;

  for (const track of filterWithinDistance(tracks, start, MAX_TRACK_EXTENT_M)) {
    const starts = await listRunStarts(reader, "trackId = ?", [track.id]);
    if (filterWithinDistance(starts, start, TRACK_RADIUS_M).length > 0) return track;
  }
  return undefined;
};

/** The id derives from the first run, so phones that hold the same runs create the same track. */
const createTrack = (transaction, { id, startedAt, lat, lon }) =>
  createRecord(transaction, TRACKS, {
    id: `track-${id}`,
    lat,
    lon,
    createdAt: startedAt,
    updatedAt: 0,
  });

/** Leaves updatedAt alone: the track derives from the samples and must not outrank an edit. */
const assignTracks = async (transaction, condition, parameters) => {
  for (const start of await listRunStarts(transaction, condition, parameters)) {
    const track =
      (await findTrack(transaction, start)) ??
      (await getRecord(transaction, TRACKS, `track-${start.id}`)) ??
      (await createTrack(transaction, start));
    await transaction.run("UPDATE runs SET trackId = ? WHERE id = ?", [track.id, start.id]);
  }
};

/** Gives a run without conditions those of the day's previous run at its track. */
const inheritConditions = (transaction, { id, trackId, startedAt }) =>
  transaction.run(
    `UPDATE runs SET (surface, trackTemperatureC) = (
       SELECT surface, trackTemperatureC FROM runs INDEXED BY runsByTrack
       WHERE trackId = ? AND startedAt >= ? AND startedAt < ? ORDER BY startedAt DESC LIMIT 1
     ) WHERE id = ? AND surface IS NULL AND trackTemperatureC IS NULL`,
    [trackId, startOfDay(startedAt).getTime(), startedAt, id],
  );

/** Gives a run its track, from its stored samples, and that track's conditions of the day. */
export const assignRunTrack = async (transaction, runId) => {
  await assignTracks(transaction, "id = ? AND trackId IS NULL", [runId]);
  await inheritConditions(transaction, await getRecord(transaction, RUNS, runId));
};

/** Moves the duplicate's runs to `track`, which takes the newer of the two names. */
const mergeTrack = async (transaction, { duplicate, track }) => {
  await transaction.run("UPDATE runs SET trackId = ? WHERE trackId = ?", [track.id, duplicate.id]);
  await transaction.run(
    "UPDATE tracks SET name = ?, updatedAt = ? WHERE id = ? AND updatedAt < ?",
    [duplicate.name, duplicate.updatedAt, track.id, duplicate.updatedAt],
  );
};

/**
 * Completes a restore: merges the tracks that two phones created for one location into the older
 * one, and groups the runs that have no track. A duplicate keeps its row, so that a second restore
 * of the same file finds nothing new.
 */
export const reconcileTracks = async (transaction) => {
  const distinctTracks = [];
  for (const candidate of await selectRecords(transaction, TRACKS, "ORDER BY createdAt, id")) {
    const track = findNearestTrack(distinctTracks, candidate);
    if (track) await mergeTrack(transaction, { duplicate: candidate, track });
    else distinctTracks.push(candidate);
    await transaction.run("UPDATE tracks SET isDuplicate = ? WHERE id = ?", [
      track ? 1 : 0,
      candidate.id,
    ]);
  }
  await assignTracks(transaction, `trackId IS NULL AND ${IS_FINISHED_RUN}`, []);
};

/** Lists the tracks that have runs, the most recently used first. */
export const listTracks = (reader) => {
  const lastRunAt = "(SELECT MAX(startedAt) FROM runs WHERE trackId = tracks.id)";
  return selectRecords(reader, TRACKS, `WHERE ${lastRunAt} IS NOT NULL ORDER BY ${lastRunAt} DESC`);
};

export const renameTrack = (transaction, { trackId, name }) =>
  updateRecord(transaction, TRACKS, trackId, { name });

/** Lists { id, finishElapsedMs, beamElapsedMs } of the track's newest counted passes with a beam ET. */
export const listBeamPasses = (reader, { trackId, limit }) =>
  reader.getAll(
    `SELECT id, finishElapsedMs, beamElapsedMs FROM runs INDEXED BY beamPasses
     WHERE trackId = ? AND beamElapsedMs IS NOT NULL AND ${IS_COUNTED_PASS}
     ORDER BY startedAt DESC LIMIT ?`,
    [trackId, limit],
  );
