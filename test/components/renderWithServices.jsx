import {NavigationContainer} from '@react-navigation/native';
import {renderAsync} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {ServicesContext} from '../../src/services/ServicesContext';
import {createTestServices} from '../standIns/createTestServices';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** Renders a component that uses device services but no store, and returns the services. */
export async function renderWithServices(element, services = createTestServices()) {
  await renderAsync(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={INSETS}>
        <NavigationContainer>{element}</NavigationContainer>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  return services;
}
