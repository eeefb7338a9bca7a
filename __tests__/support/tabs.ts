import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import type { TabParams } from '../../src/navigation/routes';

/** The tab navigator ends a transition with a state update on a 32 ms timer. */
const TAB_TRANSITION_MS = 80;

export async function openTab(name: keyof TabParams): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await act(() => setTimeout(TAB_TRANSITION_MS));
}
