import {useNavigation} from '@react-navigation/native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import ContactLinkRow from '../../components/lists/ContactLinkRow';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';

/** The email and phone rows of `person`, below the optional row `children`. */
export default function ContactDetails({person: {email, phone}, children}) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      {children}
      {email ? (
        <ContactLinkRow type="email" address={email} />
      ) : (
        <ListRow
          icon={LockClosedIcon}
          title="Email and phone are private"
          subtitle="Scan their card to see them."
          onPress={() => navigation.navigate('ScanCard')}
        />
      )}
      {Boolean(phone) && <ContactLinkRow type="phone" address={phone} />}
    </RowGroup>
  );
}
