export const system = {
  noSharedPhoto: 'That isn’t a photo. Spoorbook takes photos such as JPEG, PNG or WebP.',
  notifications: {
    resultsChannel: 'Identification results',
    resultTitle: 'Your result is ready',
    species: 'Best match: {{name}}, {{percent}}%',
    higherRank: 'Not sure of species. {{rank}}: {{name}}, {{percent}}%',
  },
  widget: {
    emptyTitle: 'No animals yet',
    emptyHint: 'Identify your first',
  },
} as const;
