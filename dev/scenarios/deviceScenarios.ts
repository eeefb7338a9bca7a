import { getSolarTimeMs } from '../fakes/createFakeServices';
import { storeSettings, type Scenario } from './scenario';

export const DEVICE_SCENARIOS = {
  empty: () => {},
  'first-launch': services => {
    services.permissions.setAccess('undetermined');
    return storeSettings(services, { hasCompletedFirstLaunch: false });
  },
  'location-denied': services => {
    const { name, center } = services.city;
    services.permissions.setAccess('denied');
    return storeSettings(services, { city: { name, position: center } });
  },
  'location-approximate': ({ permissions }) =>
    permissions.setAccess('approximate'),
  'shade-goal': services => storeSettings(services, { defaultGoal: 'shade' }),
  imperial: services => storeSettings(services, { units: 'imperial' }),
  dusk: ({ city, clock }) => clock.setNowMs(getSolarTimeMs(city, 18.1)),
  night: ({ city, clock }) => clock.setNowMs(getSolarTimeMs(city, 22)),
  overcast: ({ weather }) => weather.setPreset('overcast'),
  offline: ({ network }) => network.setOnline(false),
  'slow-network': ({ network }) => network.setLatencyMs(3000),
  'storage-failure': ({ database }) => database.setFailurePattern(/./),
} satisfies Record<string, Scenario>;
