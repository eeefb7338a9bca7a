import { createStore } from 'zustand/vanilla';
import type { Place } from '../../lib/geo/place';
import type { Database } from '../../services/Database';
import {
  deleteDestinations,
  listDestinations,
  saveDestination,
} from '../../storage/destinationRepository';

const MAX_RECENT_DESTINATION_COUNT = 8;

interface RecentDestinationsState {
  /** Most recent first. */
  places: Place[];
}

interface Dependencies {
  database: Database;
}

export async function createRecentDestinations({ database }: Dependencies) {
  const initialPlaces = await listDestinations(database);
  const store = createStore<RecentDestinationsState>(() => ({
    places: initialPlaces,
  }));

  return {
    store,
    /** Moves `place` to the top of the list. A failed write rejects and changes nothing. */
    async add(place: Place): Promise<void> {
      const places = await database.transaction(async executor => {
        await saveDestination(executor, place, MAX_RECENT_DESTINATION_COUNT);
        return listDestinations(executor);
      });
      store.setState({ places });
    },
    async clear(): Promise<void> {
      await deleteDestinations(database);
      store.setState({ places: [] });
    },
    reset: () => store.setState({ places: [] }),
  };
}
