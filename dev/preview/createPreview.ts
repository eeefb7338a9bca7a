import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import cityFiles from 'virtual:city';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../src/lib/time/durations';
import { parseCityFiles, type City } from '../city/city';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';
import { arrangeScenarios } from '../scenarios/arrangeScenarios';
import {
  DEFAULT_CITY_CENTER,
  generateSyntheticCity,
} from '../syntheticCity/generateSyntheticCity';
import { createMapLibreRenderer } from './map/createMapLibreRenderer';
import {
  readSavedSession,
  restoreSession,
  startSavingSession,
} from './savedSession';

const TICK_INTERVAL_MS = 250;

/** Generates the city at the longitude whose solar time matches the browser's time zone. */
function generateLocalCity(): City {
  const utcOffsetHours = -new Date(2026, 0).getTimezoneOffset() / 60;
  const lon = Math.min(Math.max(utcOffsetHours * 15, -175), 175);
  return generateSyntheticCity({ center: [DEFAULT_CITY_CENTER[0], lon] });
}

/** Advances the clock in whole simulated seconds, at its speed factor. */
function startClock({ clock }: FakeServices): void {
  let pendingMs = 0;
  setInterval(() => {
    pendingMs += TICK_INTERVAL_MS * clock.store.getState().speedFactor;
    const stepMs = pendingMs - (pendingMs % SECOND_MS);
    if (stepMs > 0) {
      pendingMs -= stepMs;
      clock.advanceBy(stepMs);
    }
  }, TICK_INTERVAL_MS);
}

/**
 * Creates the services of the browser preview. With `scenarioNames` the state is
 * arranged from scratch and discarded on reload; without, it is saved in the browser.
 */
export async function createPreview(scenarioNames: string[]) {
  const city = cityFiles ? parseCityFiles(cityFiles) : generateLocalCity();
  const hasScenario = scenarioNames.length > 0;
  const session = hasScenario ? null : await readSavedSession(city.name);
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const services = createFakeServices({
    city,
    database: createSqlJsDatabase(new sqlJs.Database(session?.databaseBytes)),
    createMapRenderer: createMapLibreRenderer,
  });

  if (session) {
    restoreSession(services, session);
  }
  if (hasScenario) {
    await arrangeScenarios(services, scenarioNames);
  } else {
    startSavingSession(services);
  }
  startClock(services);

  const store = createStore(() => ({ launchCount: 0 }));
  return {
    ...services,
    store,
    /** Discards the app's memory and starts it again on the stored data, like a process kill. */
    restartApp: () =>
      store.setState(state => ({ launchCount: state.launchCount + 1 })),
  };
}

export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    /** The controls of the fakes, for the browser tests and the console. */
    preview: Preview;
  }
}
