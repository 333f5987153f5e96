import {NavigationContainer} from '@react-navigation/native';
import {renderAsync} from '@testing-library/react-native';

import {ServicesContext} from '../../src/services/ServicesContext';
import {createTestServices} from '../standIns/createTestServices';

/** Renders a component that uses device services but no store, and returns the services. */
export async function renderWithServices(element, services = createTestServices()) {
  await renderAsync(
    <ServicesContext value={services}>
      <NavigationContainer>{element}</NavigationContainer>
    </ServicesContext>,
  );
  return services;
}
