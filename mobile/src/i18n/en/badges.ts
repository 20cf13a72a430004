export const badges = {
  firstFind: { name: 'First find', criterion: 'Save your first sighting' },
  tenSpecies: { name: 'Ten species', criterion: 'Save 10 different species' },
  weekStreak: { name: 'Week streak', criterion: 'Save a sighting 7 days in a row' },
  familyCollector: {
    name: 'Family collector',
    criterion: 'Save animals from 5 different families',
  },
  earnedCount: '{{earnedCount}} of {{total}} earned',
  earnedOn: 'Earned {{date}}',
  progress: 'Locked · {{count}} of {{target}}',
  newBadge: 'Badge earned',
  dismiss: 'Dismiss',
  bestStreak_one: 'Best: {{count}} day',
  bestStreak_other: 'Best: {{count}} days',
  streakHint: 'Save at least one sighting a day to build a streak.',
} as const;
