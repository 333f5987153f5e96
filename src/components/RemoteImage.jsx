import {Image} from 'react-native';

import {useServices} from '../services/ServicesContext';
import {resolveServerUrl} from '../utils/resolveServerUrl';

/** An Image whose `url` is absolute or server-relative. `headers` go with its request. */
export default function RemoteImage({url, headers, ...imageProps}) {
  const uri = resolveServerUrl(useServices().serverUrl, url);

  // The key prevents a recycled list row from showing its previous image while this one loads.
  return <Image key={uri} source={{uri, headers}} {...imageProps} />;
}
