import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a control of any role. */
export async function pressByLabel(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}
