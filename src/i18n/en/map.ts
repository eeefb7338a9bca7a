export const map = {
  search: 'Where to?',
  searchHint: 'Search, or long-press the map',
  goalLabel: 'Route goal',
  dataCredit: 'No street map · © OpenStreetMap',
  /** Follows "To" and "From" until the pin's street is known. */
  droppedPin: 'your pin',
  recenter: 'Centre on my position',
  changeCity: 'Change city, now {{cityName}}',
  chooseCity: 'Choose a city',
  allowLocation: 'Allow location',
  markers: {
    start: 'Start point',
    destination: 'Destination',
    position: 'Your position',
  },
  locating: {
    title: 'Finding your position…',
    body: 'This can take a moment indoors.',
  },
  noCity: {
    title: 'Where do you walk?',
    body: 'Location is off, so choose a city to see its sun and shade.',
  },
  locationOff: {
    title: 'Location is off',
    body: 'You can plan from a start you pick, but walks aren’t tracked.',
  },
  approximate: {
    title: 'Your location is approximate',
    body: 'Turn on precise location to track walks and earn rays.',
  },
  status: {
    loading: 'Loading shadows…',
    zoomedOut: 'Zoom in to see shadows',
    failed: 'Shadows didn’t load',
    notConfigured: 'Shadows aren’t set up in this version',
    noBaseMap: 'No street map, but routes still work',
  },
  sun: {
    clear: {
      sun: 'You’re in the sun',
      shade: 'You’re in the shade',
      unknown: 'The sun is {{elevationDeg}}° up',
    },
    overcast: {
      sun: 'Sunny side · overcast now',
      shade: 'Shady side · overcast now',
      unknown: 'Overcast now',
    },
    night: 'The sun is down',
    sets: 'Sun in the {{direction}} · sets at {{time}}',
    staysUp: 'Sun in the {{direction}} · up all day',
    rises: 'Sunrise at {{time}}',
    staysDown: 'No sunrise in the next 24 hours',
  },
  directions: {
    north: 'north',
    northeast: 'northeast',
    east: 'east',
    southeast: 'southeast',
    south: 'south',
    southwest: 'southwest',
    west: 'west',
    northwest: 'northwest',
  },
} as const;
