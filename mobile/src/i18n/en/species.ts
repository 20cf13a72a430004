export const species = {
  cachedCopy: {
    page: '{{reason}}. This page was saved {{age}} ago.',
    map: 'These records were saved {{age}} ago. Filtering them needs a connection.',
  },
  photos: {
    open: 'Open reference photo {{number}} of {{name}}',
    failed: 'This photo couldn’t be loaded.',
    empty: 'Spoorbook has no openly licensed photo of this yet.',
  },
  higherTaxon: {
    title: 'Facts',
    empty:
      'Status, size, weight and lifespan are published for single species, not for a whole group like this one.',
  },
  status: {
    title: 'Conservation status',
    empty: 'Our sources give no status for this species. That doesn’t mean it is safe.',
  },
  measurements: {
    title: 'Size, weight and lifespan',
    size: 'Size',
    weight: 'Weight',
    lifespan: 'Lifespan',
    missing: 'Not in our sources',
    empty: 'Our sources publish no size, weight or lifespan for this species.',
    maxLifespanNote: 'A record, often set in captivity. Most live far less long.',
    wingLengthNote: 'The folded wing from wrist to tip, not the wingspan.',
  },
  lifeHistory: {
    title: 'How it lives',
    empty: 'Our sources say nothing about this species’ diet, habitat or breeding.',
  },
  topics: {
    bodyLength: 'Body length',
    snoutVentLength: 'Length without tail',
    maxBodyLength: 'Greatest recorded length',
    wingLength: 'Wing length',
    adultWeight: 'Adult weight',
    maxWeight: 'Greatest recorded weight',
    typicalLifespan: 'Typical lifespan',
    maxLifespan: 'Longest recorded life',
    status: 'Conservation status',
    diet: 'Diet',
    habitat: 'Habitat',
    activity: 'Activity',
    migration: 'Migration',
    breeding: 'Breeding',
    range: 'Range',
    referencePhoto: 'Photo',
  },
  records: {
    title: 'Where and when it is recorded',
    mapLabel: 'Map of records',
    empty:
      'Spoorbook holds no published records of this yet. That says nothing about how rare it is.',
    total_one: '{{count, number}} record',
    total_other: '{{count, number}} records',
    filteredTotal_one: '{{matchCount, number}} of {{count, number}} record',
    filteredTotal_other: '{{matchCount, number}} of {{count, number}} records',
    monthCount_one: '{{month}}: {{count, number}} record',
    monthCount_other: '{{month}}: {{count, number}} records',
    coarsened:
      'There are too many places to show singly, so records are grouped into squares about {{kilometres}} km across.',
    fromYear: 'From year',
    toYear: 'To year',
    singleYear: 'Every dated record is from {{year}}.',
    clearFilter: 'Show all',
    filterFailed: 'The filter couldn’t be applied, so the map shows all records.',
    caveat:
      'Larger dots mean more records. They show where people have looked, not the full range. Filters leave out undated records.',
  },
  sightings: {
    title: 'Your sightings',
    empty: 'None in your Dex yet.',
    showMore: 'Show more ({{count, number}})',
  },
  classification: 'Classification',
} as const;
