export const simulator = {
  banner: 'Simulation only. Your route stays on this device.',
  mapLabel: 'Map of the survey area',
  drawingHint: 'Zoom in on your site, then tap to add its corners.',
  editingHint: 'Hold a corner and drag it to change the shape.',
  addCorners: 'Add corners',
  cornerLimit: 'An area can have up to {{count}} corners.',
  square: '{{side}} square',
  settings: {
    spacingMetres: 'Transect spacing (m)',
    speedKmPerHour: 'Walking speed (km/h)',
    stopMinutesPerKm: 'Stops (minutes per km)',
  },
  invalidSettings: 'Correct the marked value to see the distance and time.',
  refusals: {
    tooFewCorners: 'Draw at least three corners, or pick a square, to see the distance and time.',
    tooLarge: 'This area is more than {{maxExtentKm}} km across. Draw a smaller one.',
    selfCrossing: 'The outline crosses itself. Move a corner or undo the last one.',
    noArea: 'These corners lie on one line. Move one to enclose an area.',
  },
  distance: 'Distance',
  duration: 'Estimated time',
  coverage_one: '{{count, number}} transect over {{area}}',
  coverage_other: '{{count, number}} transects over {{area}}',
  partialDrawing: '. The map shows 1 in {{interval}}.',
  method:
    'Distance is the area divided by the spacing, plus the steps from one transect to the next. It takes no account of terrain, paths or permission to enter.',
} as const;
