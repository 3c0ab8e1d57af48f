import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Fills in and submits the open sign-in or sign-up form. */
export async function submitCredentials(email: string, password = 'long-password') {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: /^(Sign in|Create account)$/ }));
}
