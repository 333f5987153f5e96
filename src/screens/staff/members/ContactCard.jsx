import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';

import ListRow from '../../../components/ListRow';
import PersonRow from '../../../components/PersonRow';
import RowGroup from '../../../components/RowGroup';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';

/** @param {{member: import('../../../services/api/generated/schema').MemberDetail}} props */
export default function ContactCard({member}) {
  const {linking} = useServices();
  const [openUrl] = useAsyncAction(url => linking.openUrl(url));

  return (
    <RowGroup>
      <PersonRow person={member} title={member.name || 'No name yet'} />
      <ListRow
        icon={EnvelopeIcon}
        title={member.email}
        subtitle={member.isEmailVerified ? 'Email' : 'Email, not verified yet'}
        chevron={false}
        onPress={() => openUrl(`mailto:${member.email}`)}
      />
      {member.phone && (
        <ListRow
          icon={PhoneIcon}
          title={member.phone}
          subtitle="Phone"
          chevron={false}
          onPress={() => openUrl(`tel:${member.phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
    </RowGroup>
  );
}
