import {createAction, createSlice} from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOnline: true, isDeviceOnline: true, isServerReachable: true},
  reducers: {
    // A request that failed on the previous network says nothing about the new one.
    deviceConnectivityChanged: (state, {payload: isDeviceOnline}) => ({
      isOnline: isDeviceOnline,
      isDeviceOnline,
      isServerReachable: true,
    }),
    serverReachabilityChanged(state, {payload: isServerReachable}) {
      state.isServerReachable = isServerReachable;
      state.isOnline = state.isDeviceOnline && isServerReachable;
    },
  },
  selectors: {selectIsOnline: connectivity => connectivity.isOnline},
});

export const {deviceConnectivityChanged, serverReachabilityChanged} = connectivitySlice.actions;
export const requestTimedOut = createAction('connectivity/requestTimedOut');
export const {selectIsOnline} = connectivitySlice.selectors;
export default connectivitySlice;

/** A listener predicate that matches the transition from offline to online. */
export function hasReconnected(action, state, previousState) {
  return selectIsOnline(state) && !selectIsOnline(previousState);
}
