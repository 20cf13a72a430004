import { normalizeSearchText } from '@spoorbook/contract';

import { NOT_ANIMAL_PROMPTS } from './notAnimalPrompts';
import { computeCommonness, distributeShares } from '../commonness';
import { getLineage, type TaxonNode, type Taxonomy } from '../taxonomy';

export interface Label {
  prompt: string;
  /** The taxon that the label's probability goes to. Undefined for "no animal". */
  node: TaxonNode | undefined;
  /** The species that have the label's name. Empty for a group's sentence and for "no animal". */
  species: TaxonNode[];
  /** The summed commonness prior of `species`. */
  prior: number;
}

export interface LabelSet {
  taxonomy: Taxonomy;
  /** By taxon index, the probability of a species, or of the unlisted members of a higher taxon. */
  priors: Float64Array;
  /** In the order in which their vectors are computed. */
  labels: Label[];
  /** The number of leading labels that must be ready before the first answer. */
  requiredCount: number;
}

function formatPrompt(template: string, name: string, node: TaxonNode): string {
  return template.replace(/\{(name|scientificName)\}/g, (placeholder) =>
    placeholder === '{name}' ? name : node.row.scientificName,
  );
}

function findCommonAncestor([firstNode, ...otherNodes]: TaxonNode[]): TaxonNode | undefined {
  return getLineage(firstNode).find((ancestor) =>
    otherNodes.every((node) => getLineage(node).includes(ancestor)),
  );
}

function isStarterSpecies({ row }: TaxonNode): boolean {
  return row.starterTier !== null;
}

function groupSpeciesByName({ nodes }: Taxonomy): TaxonNode[][] {
  const speciesByName = new Map<string, TaxonNode[]>();
  for (const node of nodes) {
    if (node.row.rank === 'species' && node.row.commonName !== null) {
      const name = normalizeSearchText(node.row.commonName);
      speciesByName.set(name, [...(speciesByName.get(name) ?? []), node]);
    }
  }
  // A starter species keeps its name, so that an import cannot make it impossible to answer.
  return [...speciesByName.values()].map((species) =>
    species.some(isStarterSpecies) ? species.filter(isStarterSpecies) : species,
  );
}

/** A name that several species share becomes one label, at their common ancestor. */
export function createLabelSet(taxonomy: Taxonomy, promptTemplate: string): LabelSet {
  const rootShares = Float64Array.from(taxonomy.nodes, ({ row }) => Number(row.rank === 'kingdom'));
  const priors = distributeShares(taxonomy, computeCommonness(taxonomy), rootShares);

  const speciesLabels = groupSpeciesByName(taxonomy)
    .flatMap((species) => {
      const node = findCommonAncestor(species);
      const name = species[0]?.row.commonName ?? '';
      const prior = species.reduce((sum, { index }) => sum + (priors[index] ?? 0), 0);
      return node === undefined
        ? []
        : { prompt: formatPrompt(promptTemplate, name, node), node, species, prior };
    })
    .sort((left, right) => right.prior - left.prior);
  const groupLabels = taxonomy.nodes.flatMap((node) =>
    node.row.memberName === null
      ? []
      : {
          prompt: formatPrompt(promptTemplate, node.row.memberName, node),
          node,
          species: [],
          prior: 0,
        },
  );
  const requiredLabels = [
    ...NOT_ANIMAL_PROMPTS.map((prompt) => ({ prompt, node: undefined, species: [], prior: 0 })),
    ...groupLabels,
    ...speciesLabels.filter(({ species }) => species.some(isStarterSpecies)),
  ];
  const importedLabels = speciesLabels.filter(({ species }) => !species.some(isStarterSpecies));
  return {
    taxonomy,
    priors,
    labels: [...requiredLabels, ...importedLabels],
    requiredCount: requiredLabels.length,
  };
}
