export const more = {
  sections: { collection: 'Your collection', lookUp: 'Look up', app: 'App' },
  captions: {
    Notebook: 'Dated pages linked to your sightings',
    Follows: 'New records of species in your areas',
    Badges: 'What you’ve earned and what’s next',
    SpeciesSearch: 'Facts, maps and answers, by name',
    Queue: 'Waiting, failed and unsaved results',
    Privacy: 'Export, restore or delete your data',
    Settings: 'Location, notifications and appearance',
    About: 'Safety, sources and licences',
  },
  settings: {
    permissions: 'Permissions',
    location: 'Use location',
    locationCaption: 'For better results and your sightings’ places. Rounded to about 10 km',
    notifications: 'Notifications',
    notificationsCaption: 'When a result is ready, or a species you follow has new records',
    notificationsBlocked: 'Notifications are blocked for Spoorbook.',
    confidenceHeading: 'Confidence display',
    confidence: { percentage: 'Percentage', percentageWithWords: 'Percentage with words' },
    confidenceExample: 'For example: {{example}}',
    themeHeading: 'Theme',
    theme: { system: 'Same as device', light: 'Light', dark: 'Dark' },
  },
  about: {
    version: 'Version {{version}}',
    tagline: 'Name the animals you meet, and keep them in a collection that stays on your device.',
    safety:
      'Identifications can be wrong. Never approach, handle or feed a wild animal because of a result.',
    sourcesHeading: 'Data sources and licences',
    sourcesNote:
      'Each fact, reference photo and records map also names its own source and licence where it appears.',
    sources: [
      {
        name: 'Integrated Taxonomic Information System (ITIS)',
        detail: 'Names and classification. doi:10.5066/F7KH0KBK',
        licence: 'CC0',
      },
      {
        name: 'AviList 2025',
        detail: 'Bird names, range and conservation status. doi:10.2173/avilist.v2025',
        licence: 'CC BY 4.0',
      },
      {
        name: 'Mammal Diversity Database',
        detail: 'Mammal names, range and conservation status. doi:10.5281/zenodo.4139722',
        licence: 'CC BY 4.0',
      },
      {
        name: 'AnAge',
        detail: 'Lifespan and weight. de Magalhães et al. 2024',
        licence: 'CC BY 3.0',
      },
      {
        name: 'Amniote life-history database',
        detail: 'Size, weight and lifespan. Myhrvold et al. 2015, doi:10.1890/15-0846R.1',
        licence: 'CC0',
      },
      {
        name: 'EltonTraits',
        detail: 'Diet, activity and weight. Wilman et al. 2014, doi:10.1890/13-1917.1',
        licence: 'CC BY 4.0',
      },
      {
        name: 'AVONET',
        detail: 'Bird size, habitat and migration. Tobias et al. 2022, doi:10.1111/ele.13898',
        licence: 'CC BY 4.0',
      },
      {
        name: 'AmphiBIO',
        detail: 'Amphibian traits. Oliveira et al. 2017, doi:10.1038/sdata.2017.123',
        licence: 'CC BY 4.0',
      },
      {
        name: 'Occurrence records',
        detail: 'From publishers such as GBIF’s network, credited under each map',
        licence: 'Varies',
      },
      { name: 'Natural Earth', detail: 'Coastlines and borders on maps', licence: 'Public domain' },
    ],
  },
} as const;
