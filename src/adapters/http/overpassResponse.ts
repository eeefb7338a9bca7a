import { z } from 'zod';
import type { OsmElement, OsmPoint, OsmTags } from '../../lib/osm/elements';

// Elements are checked by hand: a schema per point triples the parse time of a tile.

function isPoint(point: OsmPoint | null): boolean {
  return typeof point?.lat === 'number' && typeof point.lon === 'number';
}

/** Overpass writes null for a point that it clipped or could not find. */
function isCompleteGeometry(geometry: OsmPoint[] | undefined): boolean {
  return Array.isArray(geometry) && geometry.every(isPoint);
}

function hasOnlyStrings(tags: OsmTags | undefined): boolean {
  return Object.values(tags ?? {}).every(value => typeof value === 'string');
}

function isCompleteElement(element: OsmElement | null): boolean {
  if (typeof element?.id !== 'number' || !hasOnlyStrings(element.tags)) {
    return false;
  }
  switch (element.type) {
    case 'way':
      return (
        isCompleteGeometry(element.geometry) &&
        element.nodes?.length === element.geometry.length
      );
    case 'relation':
      return (
        Array.isArray(element.members) &&
        element.members.every(member =>
          member?.type === 'way'
            ? isCompleteGeometry(member.geometry)
            : typeof member?.type === 'string',
        )
      );
    default:
      return element.type === 'node';
  }
}

export const overpassResponseSchema = z.object({
  /** Present when the server ran out of time or memory, although the status is 200. */
  remark: z.string().nullish(),
  elements: z.custom<OsmElement[]>(
    elements => Array.isArray(elements) && elements.every(isCompleteElement),
    'elements must all have an id and a complete geometry',
  ),
});
