import {Linking, Platform} from 'react-native';

function getMapUrl({name, address, lat, lng}) {
  const isIos = Platform.OS === 'ios';
  if (Number.isFinite(lat) && Number.isFinite(lng)) {
    // A geo URI delimits its label with parentheses.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return isIos
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
      : `geo:0,0?q=${lat},${lng}(${label})`;
  }
  const query = encodeURIComponent(address || name);
  return isIos ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
}

export const linking = {
  openUrl: url => Linking.openURL(url),
  openMap: venue => Linking.openURL(getMapUrl(venue)),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
