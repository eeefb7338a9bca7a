import { fireEvent, screen } from '@testing-library/react-native';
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
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
