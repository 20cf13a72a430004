import type { Rank } from '@spoorbook/contract';

import type { Lineage } from './lineage';
import { parseUninomial } from './scientificName';
import { ImportError } from '../importError';

/** Deeper than any classification, so only a cycle of parents reaches it. */
const MAX_DEPTH = 100;

/** One row of a checklist: an accepted name or a synonym. */
export interface NameUsage {
  /** Unique within the checklist. */
  id: string;
  tsn: string | undefined;
  name: string;
  /** Undefined for ranks that the catalogue omits, such as subfamily. */
  rank: Rank | 'subspecies' | undefined;
  parentId: string;
  /** Undefined for an accepted name. A synonym has none, one or several accepted names. */
  acceptedIds: string[] | undefined;
  /** The preferred name first. */
  englishNames: string[];
  /** The ancestors that the row itself names. */
  lineage: Lineage;
}

export interface Checklist {
  usagesById: Map<string, NameUsage>;
  /** Whether the checklist may rename and move the imported taxa that have its TSNs. */
  isAuthoritative: boolean;
}

/** Returns `usage` and its ancestors, the nearest first. */
export function listAncestry({ usagesById }: Checklist, usage: NameUsage): NameUsage[] {
  const ancestry = [usage];
  let parent = usagesById.get(usage.parentId);
  while (parent !== undefined && parent !== ancestry.at(-1)) {
    if (ancestry.push(parent) > MAX_DEPTH) {
      throw new ImportError(`the parents of ${usage.name} (${usage.id}) form a cycle`);
    }
    parent = usagesById.get(parent.parentId);
  }
  return ancestry;
}

/** Returns the higher taxa that contain `usage`, including `usage` itself if it is one. */
export function getLineage(checklist: Checklist, usage: NameUsage): Lineage {
  const lineage = { ...usage.lineage };
  for (const { rank, name } of listAncestry(checklist, usage)) {
    if (rank !== undefined && rank !== 'species' && rank !== 'subspecies') {
      lineage[rank] ??= parseUninomial(name);
    }
  }
  return lineage;
}
