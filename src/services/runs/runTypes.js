/**
 * @typedef {object} Run A row of the runs table. Dates are epoch ms on the phone's clock; "logger
 *   time" is UTC ms on the logger's.
 * @property {string} id
 * @property {string} mode A key of RUN_MODES.
 * @property {string} driverId
 * @property {string} vehicleId
 * @property {string} setupSnapshotId
 * @property {string | null} h2hSessionId
 * @property {string | null} loggerId Null for an imported run.
 * @property {"recording" | "processing" | "saved" | "failed"} status
 * @property {string | null} failureReason One of FAILURE_REASONS while `failed`.
 * @property {number} startedAt The date that lists show and sort by.
 * @property {number | null} armedAt Logger time at which onboard recording was requested.
 * @property {string | null} treeType A key of TREE_TYPES.
 * @property {number | null} dialMs The ET that the racer declared before a Race.
 * @property {number | null} treeStartAt Logger time at which the stage lamp last lit.
 * @property {number | null} greenAt Logger time of the green lamp.
 * @property {number | null} launchAt This and the next six fields are those of its Analysis.
 * @property {number | null} timingStartAt
 * @property {number | null} reactionMs
 * @property {boolean} redLight
 * @property {string | null} quality
 * @property {string[] | null} qualityReasons
 * @property {number | null} sampleRateHz
 * @property {import("../events/detectEvents").PassEvent[]} events Those of its Analysis.
 * @property {number} timingVersion The TIMING_VERSION that produced its results; 0 before any did.
 * @property {string | null} notes
 * @property {string | null} importKey The launch's offset in the log that it was imported from, in ms.
 * @property {boolean} isExcluded The racer took it out of bests, averages and verdicts.
 * @property {string[]} tags Keys of RUN_TAGS.
 * @property {string | null} trackId Null when its samples have no position.
 * @property {string | null} surface A key of SURFACES.
 * @property {number | null} trackTemperatureC
 * @property {number | null} beamElapsedMs The ET on the track's own slip.
 * @property {number | null} finishElapsedMs A copy of the 132 ft time, for indexes.
 * @property {number | null} resultSpeedKmh A copy of the trap speed, or a Speed Run's maximum.
 * @property {number} updatedAt The newer record wins a restore.
 */

/**
 * @typedef {object} RunRelations
 * @property {object} driver The drivers row, also when soft-deleted.
 * @property {object} vehicle The vehicles row, also when soft-deleted.
 * @property {import("../setups/setupTypes").Setup} setup
 * @property {import("../storage/trackRepository").Track | null} track
 * @property {object | null} session The h2hSessions row.
 * @property {import("./splits").Split[]} splits Ascending by distanceFt.
 * @property {import("../timing/analyzeRun").Analysis["stats"] | null} stats
 */

/** @typedef {Run & RunRelations} RunDetails The result of getRunDetails. It holds no samples. */

export {};
