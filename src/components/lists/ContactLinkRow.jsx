import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';

import {useServices} from '../../services/ServicesContext';
import {showToast} from '../feedback/toast';
import ListRow from './ListRow';

const LINK_TYPES = {
  email: {icon: EnvelopeIcon, label: 'Email', buildUrl: email => `mailto:${email}`},
  phone: {icon: PhoneIcon, label: 'Phone', buildUrl: phone => `tel:${phone.replace(/\s/g, '')}`},
};

/** Opens `address` on a press and copies it on a long press. `type` is 'email' or 'phone'. */
export default function ContactLinkRow({type, address, ...rowProps}) {
  const {icon, label, buildUrl} = LINK_TYPES[type];
  const {clipboard, linking} = useServices();

  function copyAddress() {
    clipboard.copyText(address);
    showToast({message: `${label} copied`});
  }

  return (
    <ListRow
      icon={icon}
      title={address}
      subtitle={label}
      chevron={false}
      // A tablet has no app for `tel:` links.
      onPress={() => linking.openUrl(buildUrl(address)).catch(copyAddress)}
      onLongPress={copyAddress}
      {...rowProps}
    />
  );
}
