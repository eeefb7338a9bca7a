export const map = {
  search: 'Where to?',
  markers: {
    start: 'Start point',
    destination: 'Destination',
    position: 'Your position',
  },
} as const;
