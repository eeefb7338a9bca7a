import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

test('opens on the Map tab for a returning walker', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('reports a database that cannot be opened', async () => {
  await renderApp(await createTestServices({ scenarios: ['storage-failure'] }));

  expect(screen.getByText('We can’t open your walks')).toBeOnTheScreen();
});

test('starts on retry once the database is readable', async () => {
  const services = await createTestServices({ scenarios: ['storage-failure'] });
  await renderApp(services);

  services.database.setFailurePattern(null);
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test('returns to the map after a screen throws', async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapRenderer = jest.fn((): null => {
    throw new Error('Simulated render failure');
  });
  await renderApp({ ...(await createTestServices()), MapRenderer });

  MapRenderer.mockReturnValue(null);
  await pressButton('Back to the map');
  consoleError.mockRestore();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
