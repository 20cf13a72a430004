import {
  type ConservationCategory,
  FACT_KIND_BY_TOPIC,
  type FactKind,
  type FactTopic,
  type FactUnit,
} from '@spoorbook/contract';

import { describeConservationCategory } from './sentences';
import type { SourcedFact } from '../../db/factUpdates';

/**
 * In order of precedence: where sources overlap, the first is served. A citation is part of a
 * fact's identity, so changing one needs a migration.
 */
export const FACT_SOURCES = {
  avilist: { citation: 'AviList, doi:10.2173/avilist.v2025', licence: 'CC BY 4.0' },
  mdd: { citation: 'Mammal Diversity Database, doi:10.5281/zenodo.4139722', licence: 'CC BY 4.0' },
  eltontraits: {
    citation: 'EltonTraits, Wilman et al. 2014, doi:10.1890/13-1917.1',
    licence: 'CC BY 4.0',
  },
  avonet: { citation: 'AVONET, Tobias et al. 2022, doi:10.1111/ele.13898', licence: 'CC BY 4.0' },
  anage: { citation: 'AnAge, de Magalhães et al. 2024', licence: 'CC BY 3.0' },
  amniote: {
    citation: 'Amniote Life-History Database, Myhrvold et al. 2015, doi:10.1890/15-0846R.1',
    licence: 'CC0 1.0',
  },
  amphibio: {
    citation: 'AmphiBIO, Oliveira et al. 2017, doi:10.1038/sdata.2017.123',
    licence: 'CC BY 4.0',
  },
};

export type FactSourceId = keyof typeof FACT_SOURCES;

export function isFactSourceId(text: string): text is FactSourceId {
  return Object.hasOwn(FACT_SOURCES, text);
}

const UNIT_BY_KIND: Record<FactKind, FactUnit | null> = {
  size: 'mm',
  weight: 'g',
  lifespan: 'years',
  text: null,
  photo: null,
};

export function createFact(
  sourceId: FactSourceId,
  taxonKey: number,
  topic: FactTopic,
  value: string,
): SourcedFact {
  return {
    taxonKey,
    topic,
    value,
    unit: UNIT_BY_KIND[FACT_KIND_BY_TOPIC[topic]],
    conservationCategory: null,
    source: FACT_SOURCES[sourceId].citation,
    licence: FACT_SOURCES[sourceId].licence,
    precedence: Object.keys(FACT_SOURCES).indexOf(sourceId) + 1,
  };
}

export function createStatusFact(
  sourceId: FactSourceId,
  taxonKey: number,
  conservationCategory: ConservationCategory,
): SourcedFact {
  const sentence = describeConservationCategory(conservationCategory);
  return { ...createFact(sourceId, taxonKey, 'status', sentence), conservationCategory };
}
