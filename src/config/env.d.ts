/** The variables of .env.example, which react-native-dotenv inlines at build time. */
declare module '@env' {
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
  export const OVERPASS_BASE_URL: string | undefined;
  export const OVERPASS_API_KEY: string | undefined;
  export const PHOTON_BASE_URL: string | undefined;
  export const PHOTON_API_KEY: string | undefined;
  export const OPEN_METEO_BASE_URL: string | undefined;
  export const OPEN_METEO_API_KEY: string | undefined;
}
