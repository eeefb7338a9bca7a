import {
  MAPBOX_ACCESS_TOKEN,
  OPEN_METEO_API_KEY,
  OPEN_METEO_BASE_URL,
  OVERPASS_API_KEY,
  OVERPASS_BASE_URL,
  PHOTON_API_KEY,
  PHOTON_BASE_URL,
} from '@env';
import type { BuildConfig } from '../config/buildConfig';

export function readBuildConfig(): BuildConfig {
  return {
    mapboxAccessToken: MAPBOX_ACCESS_TOKEN,
    overpass: { baseUrl: OVERPASS_BASE_URL, apiKey: OVERPASS_API_KEY },
    photon: { baseUrl: PHOTON_BASE_URL, apiKey: PHOTON_API_KEY },
    openMeteo: { baseUrl: OPEN_METEO_BASE_URL, apiKey: OPEN_METEO_API_KEY },
  };
}
