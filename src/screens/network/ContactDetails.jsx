import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {showToast} from '../../components/toast';
import {useServices} from '../../services/ServicesContext';

/** The email and phone rows of `person`, below the optional row `children`. */
export default function ContactDetails({person: {email, phone}, children}) {
  return (
    <RowGroup>
      {children}
      {email ? (
        <LinkRow icon={EnvelopeIcon} label="Email" text={email} url={`mailto:${email}`} />
      ) : (
        <ListRow
          icon={LockClosedIcon}
          title="Email and phone are private"
          subtitle="Scan their card to see them."
        />
      )}
      {Boolean(phone) && (
        <LinkRow
          icon={PhoneIcon}
          label="Phone"
          text={phone}
          url={`tel:${phone.replace(/\s/g, '')}`}
        />
      )}
    </RowGroup>
  );
}

function LinkRow({icon, label, text, url}) {
  const {clipboard, linking} = useServices();

  function copyText() {
    clipboard.copyText(text);
    showToast({message: `${label} copied`});
  }

  return (
    <ListRow
      icon={icon}
      title={text}
      subtitle={label}
      chevron={false}
      // A tablet has no app for `tel:` links.
      onPress={() => linking.openUrl(url).catch(copyText)}
      onLongPress={copyText}
    />
  );
}
