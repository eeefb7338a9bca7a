export const search = {
  field: {
    destination: 'Where to?',
    start: 'Start from',
    city: 'City or town',
  },
  clearText: 'Clear the search',
  searching: 'Searching',
  myLocation: 'My location',
  myLocationDetail: 'Start where you are',
  recent: 'Recent',
  clearRecent: 'Clear',
  prompt: {
    destination: {
      title: 'Where shall we walk?',
      body: 'Search for a place or an address, or touch and hold anywhere on the map.',
    },
    start: {
      title: 'Where does your walk begin?',
      body: 'Search for the place or address that you’ll set off from.',
    },
    city: {
      title: 'Where do you walk?',
      body: 'Type your city or town, and the map will open there.',
    },
  },
  address: {
    noMatch: {
      title: 'No places found',
      body: 'Check the spelling, or try a nearby street or landmark.',
    },
    offline: {
      title: '$t(common.needsConnection)',
      body: 'You’re offline. The search runs again as soon as you’re back online.',
    },
    unreachable: {
      title: '$t(common.needsConnection)',
      body: 'The search didn’t answer. Try again in a moment.',
    },
    notConfigured: {
      title: 'Search isn’t available',
      body: 'This version of the app has no search service. Touch and hold the map to drop a pin instead.',
    },
  },
  city: {
    noMatch: {
      title: 'We couldn’t find that city',
      body: 'Check the spelling, or try the nearest larger town.',
    },
    offline: {
      title: 'Finding a city needs a connection',
      body: 'You’re offline. The search runs again as soon as you’re back online.',
    },
    unreachable: {
      title: 'Finding a city needs a connection',
      body: 'The search didn’t answer. Try again in a moment.',
    },
    notConfigured: {
      title: 'City search isn’t available',
      body: 'This version of the app has no search service. Turn on location, and the map opens where you are.',
    },
  },
  credit: 'Places © OpenStreetMap contributors',
} as const;
