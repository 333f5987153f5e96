import {Linking, Platform} from 'react-native';

import {linking} from '../../../src/services/native/linking';

const VENUE = {name: 'Pier 27 (North)', address: '1 Bay & Main St', lat: null, lng: null};

test('openMap searches for the address of a venue without coordinates', async () => {
  await linking.openMap(VENUE);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=1%20Bay%20%26%20Main%20St',
      android: 'geo:0,0?q=1%20Bay%20%26%20Main%20St',
    }),
  );
});

test('openMap pins coordinates, including a zero', async () => {
  await linking.openMap({...VENUE, lat: 51.5, lng: 0});

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=51.5,0&q=Pier%2027%20North',
      android: 'geo:0,0?q=51.5,0(Pier%2027%20North)',
    }),
  );
});

test('subscribe passes the URL of an incoming link', () => {
  const listener = jest.fn();
  linking.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({url: 'lapel://events/1'});

  expect(listener).toHaveBeenCalledWith('lapel://events/1');
});
