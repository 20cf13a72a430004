export const explore = {
  simulator: 'Simulator',
  chooseMonth: 'Choose a month',
  changeMonth: '{{month}}, change month',
  chooseArea: 'Choose an area',
  changeArea: 'Change area',
  useArea: 'Explore this area',
  noArea: 'No area yet',
  areaSummary: '{{position}} · {{radiusKm}} km',
  start: {
    title: 'What could you see this month?',
    hint: 'Pick a place on the map to see which animals people have recorded there.',
  },
  groupFilter: 'Animal group',
  allGroups: 'All',
  summary_one: '{{count, number}} kind of animal recorded in {{month}}, across all years',
  summary_other: '{{count, number}} kinds of animal recorded in {{month}}, across all years',
  truncatedSummary:
    'Only the {{listedCount, number}} most recorded of {{count, number}} kinds of animal in {{month}} are listed. A group or a smaller radius brings up rarer ones.',
  recordCount_one: '{{count, number}} record',
  recordCount_other: '{{count, number}} records',
  notInDex: 'Not in Dex',
  emptyMonth: {
    title: 'No records for {{month}}',
    hint: 'Spoorbook has records for this area, but none dated in this month. Try another month or a wider radius.',
  },
  emptyGroup: {
    title: 'No records of this group for {{month}}',
    hint: 'These animals may still live here. Try another group, another month or a wider radius.',
  },
  emptyArea: {
    title: 'No records for this area yet',
    hint: 'Animals do live here. Spoorbook just holds no published records of them so far.',
    action: 'Choose another area',
  },
} as const;
