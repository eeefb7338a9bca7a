import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseCityFiles, type City } from './city';

export function readCityDirectory(cityDirectory: string): City {
  return parseCityFiles({
    directoryName: path.basename(path.resolve(cityDirectory)),
    osmJson: readFileSync(path.join(cityDirectory, 'osm.json'), 'utf8'),
  });
}
