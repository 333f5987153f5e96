import {act, fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

// The handler's promise is not awaited, because it may wait for a request that never completes.
function dispatchEvent(element, eventName, ...eventArguments) {
  return act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

export async function fillField(label, text) {
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

/** Presses the last match, which is the one in a sheet if the screen behind it has another. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name});
  await dispatchEvent(controls.at(-1), 'press');
}

export function getFocusedLabels() {
  return TextInput.prototype.focus.mock.contexts.map(input => input.props['aria-label']);
}
