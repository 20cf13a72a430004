export const dex = {
  entry: {
    favourite: 'Favourite',
    hasNote: 'Has a note',
  },
  taxonSearch: {
    title: 'Choose an animal',
    label: 'Search animals',
    placeholder: 'Common or scientific name',
    promptTitle: 'Search by name',
    promptHint: 'Try “red fox”, “Ardea” or a whole family, such as “herons”.',
    noMatchTitle: 'No animal by that name',
    noMatchHint: 'Check the spelling, or try the scientific name or a wider group.',
    offline: 'You’re offline, so only animals already on this device are searched.',
    serviceDown: 'Spoorbook isn’t answering, so only animals already on this device are searched.',
  },
  viewer: {
    title: 'Photos',
    position: '{{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
  },
} as const;
