import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button with the accessible name `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
