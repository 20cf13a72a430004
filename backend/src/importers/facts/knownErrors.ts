import type { FactTopic } from '@spoorbook/contract';

import type { FactSourceId } from './factSources';

/** Published values that are wrong by a large factor, and that no general check rejects. */
const KNOWN_ERRORS: [FactSourceId, scientificName: string, FactTopic][] = [
  // 35 cm and 943 g, for an animal that the other sources put at about 25 kg.
  ['amniote', 'Enhydra lutris', 'bodyLength'],
  ['amniote', 'Enhydra lutris', 'adultWeight'],
  // An incubation of 5 days, which is shorter than that of any bird.
  ['amniote', 'Grallina cyanoleuca', 'breeding'],
  // 41 cm and 65 g, for a salamander that AnAge puts at 0.5 g.
  ['amphibio', 'Plethodon cinereus', 'maxBodyLength'],
  ['amphibio', 'Plethodon cinereus', 'maxWeight'],
];

export function isKnownError(sourceId: FactSourceId, scientificName: string, topic: FactTopic) {
  return KNOWN_ERRORS.some(
    ([errorSourceId, errorName, errorTopic]) =>
      errorSourceId === sourceId && errorName === scientificName && errorTopic === topic,
  );
}
