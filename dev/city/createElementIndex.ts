import Flatbush from 'flatbush';
import type { BoundingBox } from '../../src/lib/geo/coordinates';
import type { OsmElement } from '../../src/lib/osm/elements';
import { getElementPoints } from './getElementPoints';

function buildIndex(elements: readonly OsmElement[]): Flatbush {
  const index = new Flatbush(elements.length);
  elements.forEach(element => {
    const points = getElementPoints(element);
    const lats = points.map(point => point.lat);
    const lons = points.map(point => point.lon);
    index.add(
      Math.min(...lons),
      Math.min(...lats),
      Math.max(...lons),
      Math.max(...lats),
    );
  });
  index.finish();
  return index;
}

/** Answers bounding box queries for the `elements` with `tag`, as an Overpass server does. */
export function createElementIndex(
  elements: readonly OsmElement[],
  tag: string,
) {
  const taggedElements = elements.filter(element => element.tags?.[tag]);
  let index: Flatbush | undefined;

  return function findElements(box: BoundingBox): OsmElement[] {
    if (taggedElements.length === 0) {
      return [];
    }
    index ??= buildIndex(taggedElements);
    return index
      .search(box.west, box.south, box.east, box.north)
      .map(elementIndex => taggedElements[elementIndex]);
  };
}
