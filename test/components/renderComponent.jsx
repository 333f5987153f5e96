import {NavigationContainer} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {renderAsync} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ServicesContext} from '../../src/services/ServicesContext';
import {createTestServices} from '../standIns/createTestServices';

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** Renders `element` with only the providers that the design system reads. */
export async function renderComponent(
  element,
  {isOnline = true, services = createTestServices()} = {},
) {
  const store = configureStore({reducer: {connectivity: (state = {isOnline}) => state}});

  function Providers({children}) {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <SafeAreaInsetsContext value={INSETS}>
            <NavigationContainer>{children}</NavigationContainer>
          </SafeAreaInsetsContext>
        </ServicesContext>
      </Provider>
    );
  }

  await renderAsync(element, {wrapper: Providers});
  return services;
}
