export const firstLaunch = {
  cards: {
    sun: {
      title: 'Walk on the sunny side',
      body: 'We work out where every building casts its shadow, minute by minute, and find you a way through the light.',
    },
    routes: {
      title: 'Or stay in the shade',
      body: 'Pick a destination and compare three routes to it. A single switch ranks them by most sun or by most shade.',
    },
    island: {
      title: 'Grow a little island',
      body: 'Every walk earns rays. Spend them on plants for a floating island, where a small fox is waiting for you.',
    },
  },
  mostSun: 'Most sun',
  mostShade: 'Most shade',
  cardPosition: 'Card {{number}} of {{total}}',
  skip: 'Skip',
  next: 'Next',
  getStarted: 'Get started',
  location: {
    title: 'Start from where you are',
    reasons: {
      routes: 'Your location starts each route and shows nearby shadows.',
      rays: 'During a walk, it counts your minutes in sun or shade for rays.',
      privacy: 'Your routes and walks stay on this phone. There’s no account.',
    },
    allow: 'Use my location',
    decline: 'Choose a city instead',
  },
  city: {
    locationOff: {
      title: 'You can plan routes without location',
      body: 'The map opens on your city and you pick where to start. Walks aren’t tracked until you turn location on.',
    },
    skip: 'Continue without a city',
  },
} as const;
