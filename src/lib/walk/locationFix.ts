export interface LocationFix {
  /** Epoch milliseconds, as reported by the receiver. */
  t: number;
  lat: number;
  lon: number;
  accuracyM: number;
  /** A missing speed is 0 on Android and negative on iOS. */
  speedMps: number | null;
}
