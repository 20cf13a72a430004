import type { Distribution } from './model';
import { getLineage, type TaxonNode, type Taxonomy } from './taxonomy';
import type { TaxonRecordCount } from '../../db/cellRecordCounts';

/** A family counts as surveyed in an area when it has this many records, of this many species. */
const MIN_FAMILY_RECORD_COUNT = 50;
const MIN_FAMILY_SPECIES_COUNT = 3;

/** The weight of a taxon with no records nearby, relative to one with many. */
const UNRECORDED_WEIGHT = 0.2;
/** The record count at which a taxon's weight is halfway between UNRECORDED_WEIGHT and 1. */
const HALFWAY_RECORD_COUNT = 2;

/** The record counts of an area, each including those of the taxon's descendants. */
interface AreaSurvey {
  recordCounts: Map<TaxonNode, number>;
  surveyedFamilies: TaxonNode[];
}

export function createAreaSurvey(
  { nodesByKey }: Taxonomy,
  counts: readonly TaxonRecordCount[],
): AreaSurvey {
  const recordCounts = new Map<TaxonNode, number>();
  const speciesCounts = new Map<TaxonNode, number>();
  for (const { taxonKey, recordCount } of counts) {
    const node = nodesByKey.get(taxonKey);
    for (const ancestor of node?.row.rank === 'species' ? getLineage(node) : []) {
      recordCounts.set(ancestor, (recordCounts.get(ancestor) ?? 0) + recordCount);
      speciesCounts.set(ancestor, (speciesCounts.get(ancestor) ?? 0) + 1);
    }
  }
  const surveyedFamilies = [...recordCounts.keys()].filter(
    (node) =>
      node.row.rank === 'family' &&
      (recordCounts.get(node) ?? 0) >= MIN_FAMILY_RECORD_COUNT &&
      (speciesCounts.get(node) ?? 0) >= MIN_FAMILY_SPECIES_COUNT,
  );
  return { recordCounts, surveyedFamilies };
}

function listSubtree(node: TaxonNode, nodes: TaxonNode[] = []): TaxonNode[] {
  nodes.push(node);
  node.children.forEach((child) => listSubtree(child, nodes));
  return nodes;
}

function getPresenceWeight(recordCount = 0): number {
  return (
    UNRECORDED_WEIGHT +
    ((1 - UNRECORDED_WEIGHT) * recordCount) / (recordCount + HALFWAY_RECORD_COUNT)
  );
}

/**
 * Moves probability towards the recorded members of each surveyed family. Data sets often cover
 * one group only, so the absence of a family is no evidence: every family keeps its total, and so
 * does "no animal".
 */
export function applyLocationPrior(
  { shares, notAnimal }: Distribution,
  { recordCounts, surveyedFamilies }: AreaSurvey,
): Distribution {
  const adjustedShares = shares.slice();
  const getShare = (node: TaxonNode) => shares[node.index] ?? 0;
  const getWeightedShare = (node: TaxonNode) =>
    getShare(node) * getPresenceWeight(recordCounts.get(node));
  for (const family of surveyedFamilies) {
    const members = listSubtree(family);
    const total = members.reduce((sum, node) => sum + getShare(node), 0);
    const weightedTotal = members.reduce((sum, node) => sum + getWeightedShare(node), 0);
    for (const node of weightedTotal > 0 ? members : []) {
      adjustedShares[node.index] = total * (getWeightedShare(node) / weightedTotal);
    }
  }
  return { shares: adjustedShares, notAnimal };
}
