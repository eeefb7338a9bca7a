import { createStore } from 'zustand/vanilla';
import type { LatLon } from '../../src/lib/geo/coordinates';
import { WALKING_SPEED_MPS } from '../../src/lib/routing/routeOption';
import { HOUR_MS, SECOND_MS } from '../../src/lib/time/durations';
import {
  getFixPosition,
  type LocationFix,
} from '../../src/lib/walk/locationFix';
import type {
  LocationMode,
  LocationProvider,
} from '../../src/services/location';
import { readActiveWalk } from '../../src/storage/activeWalkRepository';
import { readLastTrackPoint } from '../../src/storage/trackPointRepository';
import { createGpsNoise } from '../walkSimulation/gpsNoise';
import { createSimulatedWalker } from '../walkSimulation/simulatedWalker';
import type { FakeEnvironment } from './createFakeServices';

const GPS_ACCURACIES_M = { exact: 5, noisy: 12, weak: 65 };
const APPROXIMATE_ACCURACY_M = 2000;

/** A longer clock jump simulates this much, in which a walk arrives and finishes by itself. */
const MAX_SIMULATED_JUMP_MS = 2 * HOUR_MS;

interface SimulationState {
  hasSignal: boolean;
  gpsQuality: keyof typeof GPS_ACCURACIES_M;
  speedMps: number;
  isWrongTurn: boolean;
}

interface Watch {
  mode: LocationMode;
  onFix(fix: LocationFix): void;
}

/**
 * Creates a receiver that stands still until a walk starts, then follows the route that
 * the app stored for it, with one fix per simulated second.
 */
export function createFakeLocationProvider({
  city,
  clock,
  database,
  permissions,
}: FakeEnvironment) {
  const store = createStore<SimulationState>(() => ({
    hasSignal: true,
    gpsQuality: 'exact',
    speedMps: WALKING_SPEED_MPS,
    isWrongTurn: false,
  }));
  const walker = createSimulatedWalker(city.center);
  const addNoise = createGpsNoise(2026);
  let watch: Watch | null = null;
  let routeId: string | null = null;
  let hasMoved = false;
  let simulatedUntil = clock.getNowMs();

  function emitFix(t: number, speedMps = 0): void {
    const { hasSignal, gpsQuality } = store.getState();
    if (watch === null || !hasSignal) {
      return;
    }
    const isApproximate = permissions.store.getState().access === 'approximate';
    const accuracyM = GPS_ACCURACIES_M[gpsQuality];
    const [lat, lon] =
      gpsQuality === 'exact'
        ? walker.getPosition()
        : addNoise(walker.getPosition(), accuracyM, 1);
    watch.onFix({
      t,
      lat,
      lon,
      accuracyM: isApproximate ? APPROXIMATE_ACCURACY_M : accuracyM,
      speedMps,
    });
  }

  async function loadRoute(): Promise<void> {
    const active = await readActiveWalk(database);
    if (active === null || active.route.id === routeId) {
      return;
    }
    if (routeId !== null) {
      store.setState({ isWrongTurn: false });
    }
    routeId = active.route.id;
    walker.setRoute(active.route.geometry);
    // A page reload forgets the position, and the stored track has it.
    const lastPoint = await readLastTrackPoint(database, active.walk.id);
    if (lastPoint !== null && !hasMoved) {
      walker.moveTo(getFixPosition(lastPoint));
    }
  }

  function simulateWalkUntil(endMs: number): void {
    for (
      let t = simulatedUntil + SECOND_MS;
      t <= endMs && watch?.mode === 'walk';
      t += SECOND_MS
    ) {
      const { speedMps, isWrongTurn } = store.getState();
      const movedM = walker.step(speedMps, isWrongTurn);
      hasMoved ||= movedM > 0;
      emitFix(t, movedM);
    }
  }

  clock.subscribe(() => {
    const nowMs = clock.getNowMs();
    simulateWalkUntil(Math.min(nowMs, simulatedUntil + MAX_SIMULATED_JUMP_MS));
    simulatedUntil = nowMs;
    if (watch?.mode === 'walk') {
      loadRoute();
    } else {
      emitFix(nowMs);
    }
  });

  const locationProvider: LocationProvider = {
    watchLocation(mode, onFix) {
      if (watch !== null) {
        throw new Error(`A ${watch.mode} watch is still running`);
      }
      watch = { mode, onFix };
      if (mode === 'walk') {
        routeId = null;
        walker.setRoute(null);
        loadRoute().then(() => emitFix(clock.getNowMs()));
      } else {
        emitFix(clock.getNowMs());
      }
      return () => {
        watch = null;
      };
    },
  };

  return {
    ...locationProvider,
    store,
    getWatchMode: () => watch?.mode ?? null,
    configure(changes: Partial<SimulationState>): void {
      store.setState(changes);
      emitFix(clock.getNowMs());
    },
    moveTo(position: LatLon): void {
      walker.moveTo(position);
      hasMoved = true;
      emitFix(clock.getNowMs());
    },
    /** Advances the clock by `durationS`, once the walker knows the latest stored route. */
    async walkFor(durationS: number): Promise<void> {
      await loadRoute();
      clock.advanceBy(durationS * SECOND_MS);
    },
  };
}
