import {configureStore} from '@reduxjs/toolkit';
import {render} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ServicesContext} from '../../src/services/ServicesContext';
import {createTestServices} from '../standIns/createTestServices';

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** Renders `element` with only the providers that the design system reads. */
export function renderComponent(element, {isOnline = true} = {}) {
  const services = createTestServices();
  const store = configureStore({reducer: {connectivity: (state = {isOnline}) => state}});

  function Providers({children}) {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
        </ServicesContext>
      </Provider>
    );
  }

  render(element, {wrapper: Providers});
  return {services};
}
