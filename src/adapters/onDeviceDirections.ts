import {
  searchCandidatePaths,
  searchViaPaths,
} from '../lib/routing/candidateSearch';
import type { RoutingMap } from '../lib/routing/routingMap';
import { buildTripNetwork, type TripNetwork } from '../lib/routing/tripNetwork';
import type { Directions } from '../services/Directions';
import { ServiceError } from '../services/ServiceError';

export function createOnDeviceDirections(): Directions {
  // A map belongs to one trip, so the `via` requests of a plan reuse its graphs.
  const networks = new WeakMap<RoutingMap, TripNetwork>();

  return {
    async findRoutes(request) {
      const { map, via, signal } = request;

      async function yieldOrAbort(): Promise<void> {
        await request.yieldIfDue();
        if (signal.aborted) {
          throw new ServiceError('cancelled', 'signal was aborted');
        }
      }

      const network =
        networks.get(map) ??
        (await buildTripNetwork(request, map, yieldOrAbort));
      networks.set(map, network);
      return via
        ? searchViaPaths(via, network, yieldOrAbort)
        : searchCandidatePaths(request, network, yieldOrAbort);
    },
  };
}
