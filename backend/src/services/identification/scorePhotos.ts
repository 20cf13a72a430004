import { setTimeout as sleep } from 'node:timers/promises';

import type { IdentifyResponse, Position } from '@spoorbook/contract';

import { selectCandidates } from './candidates';
import { applyLocationPrior, createAreaSurvey } from './locationPrior';
import type { ActiveModel } from './modelLifecycle';
import { createDamagedPhotoError, validatePhoto } from './photoValidation';
import { countAreaRecordsByTaxon, type TaxonRecordCount } from '../../db/cellRecordCounts';
import type { ServiceContext } from '../context';

const LOCATION_PRIOR_RADIUS_KM = 100;
const RECORD_QUERY_TIMEOUT_MS = 3000;

export interface IdentifyRequest {
  photos: Buffer[];
  position: Position | undefined;
  /** Aborting drops the photos that are still queued. */
  signal: AbortSignal;
}

/** Resolves to no records if PostgreSQL fails or stalls, since an answer needs no location. */
async function countNearbyRecords(
  { pool, logger }: ServiceContext,
  centre: Position | undefined,
): Promise<TaxonRecordCount[]> {
  if (centre === undefined) {
    return [];
  }
  try {
    return await Promise.race([
      countAreaRecordsByTaxon(pool, { centre, radiusKm: LOCATION_PRIOR_RADIUS_KM }),
      sleep(RECORD_QUERY_TIMEOUT_MS, [], { ref: false }),
    ]);
  } catch (error) {
    logger.warn({ err: error }, 'Identifying without the location prior');
    return [];
  }
}

export async function scorePhotos(
  context: ServiceContext,
  { runtime, scorer }: ActiveModel,
  { photos, position, signal }: IdentifyRequest,
): Promise<IdentifyResponse> {
  const getDistribution = scorer.applyCalibration(runtime.model.calibration);
  async function scorePhoto(jpeg: Buffer, photoIndex: number) {
    const output = await runtime.encodePhoto(jpeg, signal);
    if (output === undefined) {
      throw createDamagedPhotoError(photoIndex);
    }
    return getDistribution(await scorer.getLabelScores(output));
  }

  await Promise.all(photos.map(validatePhoto));
  const [recordCounts, ...distributions] = await Promise.all([
    countNearbyRecords(context, position),
    ...photos.map(scorePhoto),
  ]);
  const survey = createAreaSurvey(scorer.taxonomy, recordCounts);
  const localDistributions = distributions.map((distribution) =>
    applyLocationPrior(distribution, survey),
  );
  return { model: runtime.model.name, ...selectCandidates(scorer.taxonomy, localDistributions) };
}
