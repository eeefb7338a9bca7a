import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TabParams } from '../../src/navigation/routes';

/** Needs fake timers: with real ones, the navigator updates its state outside `act`. */
export async function openTab(name: keyof TabParams): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
