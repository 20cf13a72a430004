import {
  gridLatitudeSchema,
  gridLongitudeSchema,
  type Position,
  radiusKmSchema,
} from '@spoorbook/contract';
import { circle } from '@turf/circle';
import { z } from 'zod';

import { fromCoordinates, toCoordinates } from './geometry';

export const areaSchema = z.object({
  centre: z.object({ lat: gridLatitudeSchema, lon: gridLongitudeSchema }),
  radiusKm: radiusKmSchema,
});
/** A circle whose centre is on the 0.1° grid. */
export type Area = z.infer<typeof areaSchema>;

export const DEFAULT_RADIUS_KM = 50;

export function getAreaOutline({ centre, radiusKm }: Area): Position[] {
  return circle(toCoordinates(centre), radiusKm).geometry.coordinates.flat().map(fromCoordinates);
}
