import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/AppServices';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

/** Renders the whole app and resolves once it shows a control. */
export async function renderApp(services: AppServices): Promise<void> {
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole(/button|tab/, {}, { timeout: 20_000 });
}
