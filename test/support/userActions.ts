import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control to appear. */
export async function pressControl(
  role: 'button' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Types each value of `textsByLabel` into the field with that label. */
export async function fillFields(
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
