import ContactLinkRow from '../../../components/lists/ContactLinkRow';
import PersonRow from '../../../components/lists/PersonRow';
import RowGroup from '../../../components/lists/RowGroup';

/** @param {{member: import('../../../services/api/generated/schema').MemberDetail}} props */
export default function ContactCard({member}) {
  return (
    <RowGroup>
      <PersonRow person={member} title={member.name || 'No name yet'} />
      <ContactLinkRow
        type="email"
        address={member.email}
        subtitle={member.isEmailVerified ? 'Email' : 'Email, not verified yet'}
      />
      {Boolean(member.phone) && <ContactLinkRow type="phone" address={member.phone} />}
    </RowGroup>
  );
}
