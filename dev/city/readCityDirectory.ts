import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createCityFromElements, type City } from './city';

/** Reads `osm.json`, an Overpass `out geom` response, from `cityDirectory`. */
export function readCityDirectory(cityDirectory: string): City {
  const { elements } = JSON.parse(
    readFileSync(path.join(cityDirectory, 'osm.json'), 'utf8'),
  );
  const name = path.basename(path.resolve(cityDirectory));
  return createCityFromElements(
    name[0].toUpperCase() + name.slice(1),
    elements,
  );
}
