import type { BoundingBox } from '../../lib/geo/coordinates';
import { padBox } from '../../lib/geo/projection';
import { getTileBox } from '../../lib/geo/tiles';
import {
  BUILDING_PART_MARGIN_M,
  parseFootprints,
} from '../../lib/osm/footprints';
import { parseStreetWays } from '../../lib/osm/streets';
import { SECOND_MS } from '../../lib/time/durations';
import { SERVICE_TIMEOUT_MS } from '../../services/callWithTimeout';
import type { Buildings, Streets } from '../../services/mapData';
import { ServiceError } from '../../services/ServiceError';
import { overpassResponseSchema } from './overpassResponse';
import { requestJson, type HttpServiceConfig } from './requestJson';

/** Below the app's timeout, so the server stops a query that nobody waits for. */
const SERVER_TIMEOUT_S = SERVICE_TIMEOUT_MS / SECOND_MS - 1;

function formatBox({ south, west, north, east }: BoundingBox): string {
  return `(${[south, west, north, east].map(degrees => degrees.toFixed(7))})`;
}

function selectAreas(tag: string, box: BoundingBox): string {
  const filter = `["${tag}"]${formatBox(box)};`;
  return `way${filter}relation["type"="multipolygon"]${filter}`;
}

/** Creates the tile sources of a server that speaks the Overpass protocol. */
export function createOverpassSources(config: HttpServiceConfig): {
  buildings: Buildings;
  streets: Streets;
} {
  async function fetchElements(selection: string, signal: AbortSignal) {
    const { elements, remark } = await requestJson(config, {
      path: '/api/interpreter',
      form: {
        data: `[out:json][timeout:${SERVER_TIMEOUT_S}];(${selection});out geom qt;`,
      },
      schema: overpassResponseSchema,
      signal,
    });
    if (remark) {
      throw new ServiceError('refused', `Partial Overpass result: ${remark}`);
    }
    return elements;
  }

  return {
    buildings: {
      async fetchTile(tile, signal) {
        const box = getTileBox(tile);
        const selection =
          selectAreas('building', box) +
          selectAreas('building:part', padBox(box, BUILDING_PART_MARGIN_M));
        return parseFootprints(await fetchElements(selection, signal), box);
      },
    },
    streets: {
      async fetchTile(tile, signal) {
        // node(w) covers the whole of each way, so a way is the same in every tile.
        const selection = `way["highway"]${formatBox(
          getTileBox(tile),
        )};node(w)["highway"="crossing"];`;
        return parseStreetWays(await fetchElements(selection, signal));
      },
    },
  };
}
