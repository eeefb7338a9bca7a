import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { createReleaseServices } from './src/adapters/createReleaseServices';
import { readBuildConfig } from './src/adapters/readBuildConfig';
import { App } from './src/App';

const services = createReleaseServices(readBuildConfig());

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
