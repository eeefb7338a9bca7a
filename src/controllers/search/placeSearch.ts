import { createStore } from 'zustand/vanilla';
import { roundPositionForPrivacy } from '../../lib/geo/coordinates';
import type { PlaceMatch } from '../../lib/search/placeMatch';
import { isSearchable, normalizeSearchText } from '../../lib/search/searchText';
import { callWithTimeout } from '../../services/callWithTimeout';
import type { Geocoder, PlaceQuery } from '../../services/Geocoder';
import {
  getServiceErrorKind,
  type ServiceErrorKind,
} from '../../services/ServiceError';
import type { DeviceStatusController } from '../core/deviceStatusController';
import type { Lifetime } from '../lifetime';
import { getWalkerPosition, type PositionSources } from './walkerPosition';

export const SEARCH_DEBOUNCE_MS = 300;

type SearchFailure = 'offline' | 'notConfigured' | 'unreachable';

interface PlaceSearchState {
  /** The normalised text that `status` refers to. */
  text: string;
  /** 'idle' while the text is too short to search. */
  status: 'idle' | 'loading' | 'ready' | SearchFailure;
  /** The last answer. It stays while the next one loads, and after a failure. */
  matches: PlaceMatch[];
}

interface Dependencies extends PositionSources {
  deviceStatus: DeviceStatusController;
  geocoder: Geocoder;
  lifetime: Lifetime;
}

const IDLE_STATE: PlaceSearchState = { text: '', status: 'idle', matches: [] };

export function createPlaceSearch(dependencies: Dependencies) {
  const { deviceStatus, geocoder, lifetime } = dependencies;
  const store = createStore<PlaceSearchState>(() => IDLE_STATE);
  let kind: PlaceQuery['kind'] = 'address';
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let request: AbortController | null = null;

  function cancelSearch(): void {
    clearTimeout(debounceTimer);
    request?.abort();
  }

  function toFailure(errorKind: ServiceErrorKind): SearchFailure {
    if (errorKind === 'notConfigured') {
      return errorKind;
    }
    return deviceStatus.store.getState().isOnline ? 'unreachable' : 'offline';
  }

  /** Searches the current text at once, without the debounce delay. */
  async function searchNow(): Promise<void> {
    const { text } = store.getState();
    if (!isSearchable(text)) {
      return;
    }
    cancelSearch();
    request = new AbortController();
    const { signal: requestSignal } = request;
    const position = getWalkerPosition(dependencies);
    const near =
      kind === 'address' && position ? roundPositionForPrivacy(position) : null;
    store.setState({ status: 'loading' });
    const outcome = await callWithTimeout(
      signal => geocoder.searchPlaces({ text, kind, near }, signal),
      requestSignal,
    ).then(
      matches => ({ status: 'ready' as const, matches }),
      error => ({ status: toFailure(getServiceErrorKind(error)) }),
    );
    if (!requestSignal.aborted) {
      store.setState(outcome);
    }
  }

  /** Searches for `typedText` once it has not changed for SEARCH_DEBOUNCE_MS. */
  function setQuery(typedText: string, queryKind: PlaceQuery['kind']): void {
    const text = normalizeSearchText(typedText);
    if (text === store.getState().text && queryKind === kind) {
      return;
    }
    cancelSearch();
    kind = queryKind;
    if (isSearchable(text)) {
      store.setState({ text, status: 'loading' });
      debounceTimer = setTimeout(searchNow, SEARCH_DEBOUNCE_MS);
    } else {
      store.setState(IDLE_STATE);
    }
  }

  function reset(): void {
    cancelSearch();
    store.setState(IDLE_STATE);
  }

  deviceStatus.store.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline && store.getState().status !== 'ready') {
      searchNow();
    }
  });
  lifetime.addCleanup(cancelSearch);

  return { store, setQuery, searchNow, reset };
}
