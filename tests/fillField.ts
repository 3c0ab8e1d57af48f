import { act, fireEvent, screen } from '@testing-library/react-native';

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
