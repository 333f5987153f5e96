import {Image} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import {resolveServerUrl} from '../../utils/resolveServerUrl';

/** An Image whose `url` is absolute or server-relative. */
export default function RemoteImage({url, ...imageProps}) {
  const uri = resolveServerUrl(useServices().serverUrl, url);

  // The key prevents a recycled list row from showing its previous image while this one loads.
  return <Image key={uri} source={{uri}} {...imageProps} />;
}
