import {serverHost} from '../app.json';

// The setting is a host name, not a URL, so that a release build cannot use cleartext HTTP.
export const SERVER_URL = `https://${serverHost}`;
