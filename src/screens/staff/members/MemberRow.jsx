import Chip from '../../../components/chips/Chip';
import PersonRow from '../../../components/lists/PersonRow';
import MembershipStatusChip from '../../../components/membership/MembershipStatusChip';
import {formatValidity} from '../../../utils/membership';
import {formatEmail, joinWithDot} from '../../../utils/text';

/** @param {{member: import('../../../services/api/generated/schema').MemberSummary}} props */
export default function MemberRow({member, showsExpiryDate, onPress}) {
  const {email, hasStaffRole, memberNumber, name, status, suspendedAt, tier} = member;
  const membershipText = joinWithDot(tier, showsExpiryDate ? formatValidity(member) : memberNumber);

  return (
    <PersonRow
      person={member}
      title={name || formatEmail(email)}
      subtitle={status ? membershipText : formatEmail(email)}
      trailing={
        <>
          {status && !showsExpiryDate && <MembershipStatusChip status={status} icon={null} />}
          {suspendedAt && <Chip label="Suspended" tone="danger" />}
          {hasStaffRole && <Chip label="Staff" tone="primary" />}
        </>
      }
      onPress={onPress}
    />
  );
}
