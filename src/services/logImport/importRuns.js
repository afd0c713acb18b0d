import { CodedError } from "../../utils/CodedError";
import { resolveSetupId } from "../setups/historicalSetup";
import { createAnalyzedRun, insertRunRecords } from "../storage/runRepository";
import { SAMPLES } from "../storage/tables";
import { assignRunTrack } from "../storage/trackRepository";
import { convertResult, convertSamples } from "./conversion";
import { findSavedStatus } from "./savedRuns";

const SAMPLE_BATCH_SIZE = 500;

/** Inserts the samples in batches, because a Speed Run can hold hours of them. */
const saveCandidate = async (
  transaction,
  candidate,
  { conversion, driverId, vehicleId },
  reportProgress,
) => {
  const { mode, importKey, analysis } = candidate;
  const result = convertResult(analysis, conversion);
  const startedAt = result.launchAt;
  const setupSnapshotId = await resolveSetupId(transaction, vehicleId, startedAt);
  const fields = { mode, importKey, driverId, vehicleId, setupSnapshotId, startedAt };
  const runId = await createAnalyzedRun(transaction, fields, { ...result, samples: [] });

  const { samples } = analysis;
  for (let index = 0; index < samples.length; index += SAMPLE_BATCH_SIZE) {
    const batch = convertSamples(samples.slice(index, index + SAMPLE_BATCH_SIZE), conversion);
    await insertRunRecords(transaction, SAMPLES, runId, batch);
    await reportProgress((index + batch.length) / samples.length);
  }
  await assignRunTrack(transaction, runId);
  return runId;
};

/**
 * Saves the candidates in one transaction, skipping those already saved, and resolves to the new
 * runs' ids. `options` holds driverId, vehicleId and conversion.
 */
export const importRuns = async (
  { database, entitlementService },
  { candidates, ...options },
  reportProgress,
) => {
  if (!entitlementService.isEntitled())
    throw new CodedError("notEntitled", "Importing runs requires an active entitlement");

  return database.write(async (transaction) => {
    const runIds = [];
    for (const [index, candidate] of candidates.entries()) {
      if ((await findSavedStatus(transaction, candidate)) === "saved") continue;
      const reportRunProgress = (fraction) =>
        reportProgress?.((index + fraction) / candidates.length);
      runIds.push(await saveCandidate(transaction, candidate, options, reportRunProgress));
    }
    return runIds;
  });
};
