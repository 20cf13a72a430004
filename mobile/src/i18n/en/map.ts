export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fit: 'Recentre the map',
  scale: 'Scale: {{distance}}',
  months: 'Months',
  numberError: 'Enter a number from {{min}} to {{max}}.',
  integerError: 'Enter a whole number from {{min}} to {{max}}.',
  area: {
    mapLabel: 'Map of the chosen area',
    hint: 'Drag or tap the map to set the centre. It is rounded to about 10 km.',
    radius: 'Radius (km)',
    useLocation: 'Centre on my location',
    noLocation: 'Your location isn’t available. Pick the centre on the map.',
    latitude: 'Latitude',
    longitude: 'Longitude',
  },
  credits: {
    title: 'Records from',
    line: '{{source}} · {{licence}}',
    separator: ' · ',
    showAll: 'Show all {{count}} sources',
  },
} as const;
