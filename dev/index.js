import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { createReleaseServices } from '../src/adapters/createReleaseServices';
import { readBuildConfig } from '../src/adapters/readBuildConfig';
import { App } from '../src/App';
import { createDebugServices } from './phone/createDebugServices';
import { StoreSheet } from './StoreSheet';

const config = readBuildConfig();
const services = createDebugServices(createReleaseServices(config), config);

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <StoreSheet billing={services.billing} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
