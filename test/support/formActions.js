import {fireEventAsync, screen} from '@testing-library/react-native';

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Presses the last match, which is the one in a sheet if the screen behind it has another. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name});
  await fireEventAsync.press(controls.at(-1));
}
