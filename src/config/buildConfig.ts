export interface ServerConfig {
  baseUrl?: string;
  apiKey?: string;
}

/** What .env says. An absent or empty value means not configured. */
export interface BuildConfig {
  mapboxAccessToken?: string;
  overpass: ServerConfig;
  photon: ServerConfig;
  openMeteo: ServerConfig;
}
