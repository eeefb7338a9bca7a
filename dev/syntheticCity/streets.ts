import type { OsmTags } from '../../src/lib/osm/elements';
import type { CityPlan } from './cityPlan';

export interface Street {
  tags: OsmTags;
  /** Distance from the centreline to the facades. */
  setbackM: number;
}

const STREET_CLASSES = {
  boulevard: { highway: 'primary', setbackM: 16, suffixes: ['Boulevard'] },
  avenue: { highway: 'secondary', setbackM: 13, suffixes: ['Avenue'] },
  road: { highway: 'tertiary', setbackM: 11, suffixes: ['Road'] },
  street: {
    highway: 'residential',
    setbackM: 8.5,
    suffixes: ['Street', 'Row', 'Terrace', 'Place'],
  },
  crescent: {
    highway: 'residential',
    setbackM: 11,
    suffixes: ['Crescent', 'Grove', 'Drive', 'Rise'],
  },
  lane: {
    highway: 'pedestrian',
    setbackM: 5,
    suffixes: ['Lane', 'Passage', 'Walk'],
  },
};

export type StreetClass = keyof typeof STREET_CLASSES;

const NAME_STEMS = `
  Linden Chestnut Orchard Harbour Meadow Castle Poplar Spring Beacon Windmill
  Maple Garden Fountain College Abbey Vineyard Sycamore Lantern Candle Saffron
  Honey Copper Bell Clock Ribbon Pepper Anchor Compass Feather Apple Barley
  Cinnamon Silver Juniper Willow Cherry Almond Birch Cedar Clover Bramble Elm
  Foxglove Hawthorn Larch Lavender Magnolia Mulberry Nutmeg Oak Pear Plum Quince
  Thistle Tulip Walnut Acorn Bluebell Buttercup Heron Kingfisher Lark Swallow
  Sparrow Starling Swan Dove Otter Badger Hare Sundial Rainbow Morning Summer
  Harvest Ferry Canal Granary Pottery Printworks Foundry Chapel Arcade Gallery
  Well Mill Cobble Slate Marble Linen Velvet Indigo Sail Rope Kite Pebble Fern
  Moss Reed Mint Thyme Apricot Damson Cypress Pine Snowdrop Cowslip Teasel
  Firefly Cricket Dragonfly Skylark Puffin Seashell Lighthouse Telescope Comet
`
  .trim()
  .split(/\s+/);

export function createNamedStreet(
  streetClass: StreetClass,
  name: string,
): Street {
  const { highway, setbackM } = STREET_CLASSES[streetClass];
  return { tags: { highway, name }, setbackM };
}

/** Creates a street with the next unused name. Names repeat only in a large city. */
export function createStreet(plan: CityPlan, streetClass: StreetClass): Street {
  const { suffixes } = STREET_CLASSES[streetClass];
  const index = plan.streetCount++;
  const stem = NAME_STEMS[index % NAME_STEMS.length];
  const cycleIndex = Math.floor(index / NAME_STEMS.length);
  const suffix = suffixes[cycleIndex % suffixes.length];
  return createNamedStreet(streetClass, `${stem} ${suffix}`);
}
