import {AppRegistry, DevSettings, NativeModules} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {tokenizeTestCard} from './fakeCardTokenizer';
import {createFakePushService} from './fakePushService';

const SERVER_PORT = 8000;

// `npm run dev` starts the server on the same host as Metro.
const {hostname} = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const pushService = createFakePushService();

const services = createNativeServices({
  serverUrl: `http://${hostname}:${SERVER_PORT}`,
  tokenizeCard: tokenizeTestCard,
  pushService,
});

function Root() {
  return <App services={services} />;
}

DevSettings.addMenuItem('Emit a push notification', () => pushService.emitMessage());
AppRegistry.registerComponent(appName, () => Root);
