import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, which may be in a modal that is still opening. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Opens the picker behind the button `buttonName` and chooses `optionName`. */
export async function chooseOption(buttonName: RegExp, optionName: string | RegExp): Promise<void> {
  await pressButton(buttonName);
  await pressRadio(optionName);
}
