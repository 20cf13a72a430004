import type { Taxon } from '@spoorbook/contract';

import type { CatalogueRow } from '../../db/catalogueSnapshot';

export interface TaxonNode {
  /** Index in `Taxonomy.nodes`, and in every array that has one value per taxon. */
  index: number;
  parent: TaxonNode | undefined;
  children: TaxonNode[];
  row: CatalogueRow;
}

/** An in-memory copy of the catalogue, so that a request needs no database query. */
export interface Taxonomy {
  /** Each parent precedes its children. */
  nodes: TaxonNode[];
  /** -1 for a root. A typed array keeps the per-request passes over the tree fast. */
  parentIndexes: Int32Array;
  nodesByKey: Map<number, TaxonNode>;
}

export function buildTaxonomy(rows: readonly CatalogueRow[]): Taxonomy {
  const nodesByKey = new Map<number, TaxonNode>(
    rows.map((row) => [row.taxonKey, { index: 0, parent: undefined, children: [], row }]),
  );
  const nodes: TaxonNode[] = [];
  for (const node of nodesByKey.values()) {
    node.parent = node.row.parentKey === null ? undefined : nodesByKey.get(node.row.parentKey);
    (node.parent?.children ?? nodes).push(node);
  }
  // Breadth-first traversal: `nodes` starts with the roots and grows during the iteration.
  for (const [index, node] of nodes.entries()) {
    node.index = index;
    nodes.push(...node.children);
  }
  const parentIndexes = Int32Array.from(nodes, (node) => node.parent?.index ?? -1);
  return { nodes, parentIndexes, nodesByKey };
}

/** Returns `node` and its ancestors, nearest first. */
export function getLineage(node: TaxonNode | undefined): TaxonNode[] {
  const lineage: TaxonNode[] = [];
  for (let ancestor = node; ancestor !== undefined; ancestor = ancestor.parent) {
    lineage.push(ancestor);
  }
  return lineage;
}

/** Returns, for each taxon, the sum of `values` over it and its descendants. */
export function sumSubtrees({ parentIndexes }: Taxonomy, values: Float64Array): Float64Array {
  const sums = values.slice();
  for (let index = sums.length - 1; index >= 0; index--) {
    const parentIndex = parentIndexes[index] ?? -1;
    if (parentIndex >= 0) {
      sums[parentIndex] = (sums[parentIndex] ?? 0) + (sums[index] ?? 0);
    }
  }
  return sums;
}

function toTaxonSummary({ row: { id, rank, scientificName, commonName } }: TaxonNode) {
  return { id, rank, scientificName, commonName };
}

export function toTaxon(node: TaxonNode): Taxon {
  const { conservationCategory, statusSource, formerIds } = node.row;
  return {
    ...toTaxonSummary(node),
    parentId: node.parent?.row.id ?? null,
    ancestry: getLineage(node.parent).map(toTaxonSummary).reverse(),
    conservationCategory,
    statusSource,
    formerIds,
  };
}
