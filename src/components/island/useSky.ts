import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useControllers } from '../../hooks/useControllers';
import { ISLAND_PALETTES } from '../../lib/art/island/islandPalettes';
import { getSky, getSkyPhase, type Sky } from '../../lib/art/island/sky';
import { getSunPosition, type SunPosition } from '../../lib/sun/sunPosition';
import { isOvercast } from '../../lib/weather/weatherSnapshot';
import { useTheme } from '../../styles/theme';

const MINUTES_PER_LONGITUDE_DEGREE = 4;

/** Returns the sky over the walker: at the fix, else at the chosen city, else in the device's time zone. */
export function useSky(): { sky: Sky; sun: SunPosition } {
  const { currentWeather, deviceStatus, location, settings } = useControllers();
  const { id: themeId, colorScheme } = useTheme();
  const minuteMs = useStore(deviceStatus.store, state => state.minuteMs);
  const cityPosition = useStore(settings.store, state => state.city?.position);
  // Tenths of a degree are exact enough for a sky, and keep each fix from rendering the island.
  const [fixLat, fixLon] = useStore(
    location.store,
    useShallow(({ fix }) =>
      fix
        ? [fix.lat, fix.lon].map(degrees => Math.round(degrees * 10) / 10)
        : [],
    ),
  );
  const isSkyOvercast = useStore(currentWeather.store, state =>
    isOvercast(state.snapshot),
  );

  const timeZoneLon =
    -new Date(minuteMs).getTimezoneOffset() / MINUTES_PER_LONGITUDE_DEGREE;
  const sun = getSunPosition(
    fixLat === undefined ? cityPosition ?? [0, timeZoneLon] : [fixLat, fixLon],
    minuteMs,
  );
  const phase = getSkyPhase(sun);
  const sky = useMemo(
    () =>
      getSky(ISLAND_PALETTES[themeId], {
        phase,
        isOvercast: isSkyOvercast,
        isDarkScheme: colorScheme === 'dark',
      }),
    [themeId, phase, isSkyOvercast, colorScheme],
  );
  return { sky, sun };
}
