import { taxonPathSchema } from '@spoorbook/contract';
import type { ZodType } from 'zod';

import type { Queryable } from '../db/pool';
import { findTaxonKey } from '../db/taxa';
import { HttpError } from '../httpError';
import { formatValidationIssues } from '../validation';

/** Validates request `input` with `schema`. Throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, 'invalid_request', formatValidationIssues(result.error));
  }
  return result.data;
}

/** Returns the internal key of `taxonId`. Throws a 404 if no taxon has or had that id. */
export async function requireTaxonKey(db: Queryable, taxonId: string): Promise<number> {
  const { id } = parseInput(taxonPathSchema, { id: taxonId });
  const taxonKey = await findTaxonKey(db, id);
  if (taxonKey === undefined) {
    throw new HttpError(404, 'taxon_not_found', `No taxon has the id ${id}`);
  }
  return taxonKey;
}
