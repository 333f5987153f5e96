import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';

import {useServices} from '../../services/ServicesContext';
import {formatEmail} from '../../utils/text';
import {showToast} from '../feedback/toast';
import ListRow from './ListRow';

function buildEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** "(212) 555-0100 ext. 12" gives "tel:2125550100,12". A comma makes the dialer pause. */
function buildPhoneUrl(phone) {
  const numberAndExtension = phone.split(/x/i);
  return `tel:${numberAndExtension.map(part => part.replace(/[^\d+]/g, '')).join(',')}`;
}

const LINK_TYPES = {
  email: {icon: EnvelopeIcon, label: 'Email', buildUrl: buildEmailUrl},
  phone: {icon: PhoneIcon, label: 'Phone', buildUrl: buildPhoneUrl},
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
      title={type === 'email' ? formatEmail(address) : address}
      subtitle={label}
      chevron={false}
      // A tablet has no app for `tel:` links.
      onPress={() => linking.openUrl(buildUrl(address)).catch(copyAddress)}
      onLongPress={copyAddress}
      {...rowProps}
    />
  );
}
