import { screen, userEvent } from '@testing-library/react-native';

/** Of several matches, presses the last: a sheet or dialog comes after the screen under it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}
