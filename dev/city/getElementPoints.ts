import type { OsmElement, OsmPoint } from '../../src/lib/osm/elements';

export function getElementPoints(element: OsmElement): OsmPoint[] {
  switch (element.type) {
    case 'node':
      return [element];
    case 'way':
      return element.geometry;
    case 'relation':
      return element.members.flatMap(member => member.geometry ?? []);
  }
}
