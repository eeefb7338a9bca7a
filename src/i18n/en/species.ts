export const species = {
  clover: { name: 'Clover', description: 'Quick, lucky and loved by bees.' },
  dandelion: {
    name: 'Dandelion',
    description: 'A little sun that turns into a wish.',
  },
  daisy: { name: 'Daisy', description: 'Opens at dawn: the day’s eye.' },
  crocus: {
    name: 'Crocus',
    description: 'Purple goblets at the end of winter.',
  },
  snowdrop: {
    name: 'Snowdrop',
    description: 'Nods through the last of the snow.',
  },
  tulip: { name: 'Tulip', description: 'Keeps leaning toward the light.' },
  daffodil: {
    name: 'Daffodil',
    description: 'Golden trumpets that announce spring.',
  },
  poppy: { name: 'Poppy', description: 'Scarlet petals as thin as silk.' },
  bluebell: {
    name: 'Bluebell',
    description: 'Happiest in the shade of old woods.',
  },
  fern: {
    name: 'Fern',
    description: 'Unrolls fresh curls instead of flowers.',
  },
  strawberry: {
    name: 'Strawberry',
    description: 'White flowers first, then the treat.',
  },
  lavender: {
    name: 'Lavender',
    description: 'Smells like a slow summer evening.',
  },
  allium: { name: 'Allium', description: 'An onion dressed up as a firework.' },
  bulrush: {
    name: 'Bulrush',
    description: 'Velvet spikes from the water’s edge.',
  },
  lupin: { name: 'Lupin', description: 'Bright spires over starry leaves.' },
  bleedingHeart: {
    name: 'Bleeding heart',
    description: 'A string of lockets for a shady corner.',
  },
  sunflower: {
    name: 'Sunflower',
    description: 'Follows the sun while it’s young.',
  },
  foxglove: {
    name: 'Foxglove',
    description: 'Just the right size for small paws.',
  },
  iris: {
    name: 'Iris',
    description: 'Named after the goddess of the rainbow.',
  },
  aloe: { name: 'Aloe', description: 'Cool inside, with a torch on top.' },
  pumpkin: {
    name: 'Pumpkin',
    description: 'Sprawls all summer, glows in autumn.',
  },
  hydrangea: {
    name: 'Hydrangea',
    description: 'Takes its colour from the soil.',
  },
  orchid: {
    name: 'Moth orchid',
    description: 'Flowers that look ready to fly.',
  },
  pricklyPear: {
    name: 'Prickly pear',
    description: 'All spines, until it flowers.',
  },
  rose: { name: 'Rose', description: 'Worth the wait, and the thorns.' },
  monstera: {
    name: 'Monstera',
    description: 'Huge leaves that let the light through.',
  },
  bamboo: {
    name: 'Bamboo',
    description: 'A grass in a hurry, always sending up shoots.',
  },
  lotus: {
    name: 'Lotus',
    description: 'Rises spotless from its own little pond.',
  },
  birdOfParadise: {
    name: 'Bird of paradise',
    description: 'An orange crest that never flies off.',
  },
  birch: {
    name: 'Silver birch',
    description: 'White bark and a shimmer of gold.',
  },
  saguaro: {
    name: 'Saguaro',
    description: 'A desert giant with a crown of flowers.',
  },
  spruce: {
    name: 'Spruce',
    description: 'Green all year, and hung with cones.',
  },
  lemon: { name: 'Lemon tree', description: 'Sunshine you can pick.' },
  apple: { name: 'Apple tree', description: 'A snack for the walk home.' },
  palm: {
    name: 'Coconut palm',
    description: 'No island is complete without one.',
  },
  oak: { name: 'Oak', description: 'Slow to grow, generous with its shade.' },
  maple: {
    name: 'Japanese maple',
    description: 'Layers of leaves that turn to flame.',
  },
  wisteria: { name: 'Wisteria', description: 'A waterfall of scented violet.' },
  cherry: { name: 'Cherry tree', description: 'A pink cloud to picnic under.' },
  willow: {
    name: 'Weeping willow',
    description: 'A cool green curtain to hide behind.',
  },
} as const;
