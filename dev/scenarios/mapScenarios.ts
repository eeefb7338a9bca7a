import type { Scenario } from './scenario';

export const MAP_SCENARIOS = {
  'map-token-refused': ({ network }) =>
    network.setFailure('baseMap', 'refused'),
  'buildings-refused': ({ network }) =>
    network.setFailure('buildings', 'refused'),
  'map-data-not-configured': ({ network }) => {
    network.setFailure('buildings', 'notConfigured');
    network.setFailure('streets', 'notConfigured');
  },
  'location-denied-no-city': ({ permissions }) =>
    permissions.setAccess('denied'),
} satisfies Record<string, Scenario>;
