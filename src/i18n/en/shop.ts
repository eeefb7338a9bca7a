export const shop = {
  title: 'Plant shop',
  speciesLabel: '{{name}}, {{price}}',
  lockedSpeciesLabel: '{{name}}, {{price}}, Premium',
  today: 'Today',
  schedule: 'Sprouts in {{sprout}}, blooms in {{bloom}}',
  buy_one: 'Buy for {{count}} ray',
  buy_other: 'Buy for {{count}} rays',
  missingRays_one: '{{count}} more ray',
  missingRays_other: '{{count}} more rays',
  unlock: 'Unlock with Premium',
  noEmptyPlot: 'No empty plot',
  purchaseFailed:
    'That couldn’t be planted. Your rays are safe, so please try again.',
  full: {
    title: 'Your island is full',
    body: 'All {{plotCount}} plots are planted. Remove a plant to make room for a new one.',
  },
} as const;
