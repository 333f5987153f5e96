import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {SERVER_URL} from './src/config';
import {createNativeServices} from './src/services/native/createNativeServices';

// A deployment passes its card processor's `tokenizeCard` and its provider's `pushService` here.
const services = createNativeServices({
  serverUrl: SERVER_URL,
  tokenizeCard: null,
  pushService: null,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
