import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';

// The default of 1 s is too short for a debounced search on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Waits for the button, presses it, and flushes the promises that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}
