import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}
