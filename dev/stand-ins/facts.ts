import { type Fact, FACT_KIND_BY_TOPIC, type FactTopic, type FactUnit } from '@spoorbook/contract';

import { RED_FOX } from './taxa';

const RED_FOX_VALUES: [topic: FactTopic, value: string, unit: FactUnit | null][] = [
  ['bodyLength', '650', 'mm'],
  ['adultWeight', '5476', 'g'],
  ['maxLifespan', '21.3', 'years'],
  ['status', 'Its conservation status is Least Concern.', null],
  ['diet', 'It eats mostly mammals and birds, and also invertebrates and fruit.', null],
  ['activity', 'It is active at night and at twilight.', null],
];

/** The red fox is the only sample taxon with Facts. */
export const RED_FOX_FACTS: Fact[] = RED_FOX_VALUES.map(([topic, value, unit], index) => ({
  id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  taxonId: RED_FOX.id,
  kind: FACT_KIND_BY_TOPIC[topic],
  topic,
  value,
  unit,
  source: 'Sample trait table',
  licence: 'CC0 1.0',
}));
