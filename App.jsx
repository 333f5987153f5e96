import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import ToastHost from './src/components/feedback/ToastHost';
import RootNavigator from './src/navigation/RootNavigator';
import {ServicesContext} from './src/services/ServicesContext';
import {createStore} from './src/store/createStore';
import {startApp} from './src/store/startApp';
import {ThemeProvider} from './src/ThemeContext';

/** @param {{services: import('./src/services/types').Services}} props */
export default function App({services}) {
  const [store] = useState(() => createStore(services));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
