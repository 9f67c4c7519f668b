import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const SETTLE_DELAY_MS = 100;

/** Waits for the button named `name`, presses it, and lets the requests and renders that follow finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(SETTLE_DELAY_MS);
}
