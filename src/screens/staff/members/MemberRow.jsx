import Chip from '../../../components/Chip';
import MembershipStatusChip from '../../../components/MembershipStatusChip';
import PersonRow from '../../../components/PersonRow';
import {joinWithDot} from '../../../utils/text';

/** @param {{member: import('../../../services/api/generated/schema').MemberSummary}} props */
export default function MemberRow({member, onPress}) {
  const {email, hasStaffRole, memberNumber, name, status, suspendedAt, tier} = member;

  return (
    <PersonRow
      person={member}
      title={name || email}
      subtitle={status ? joinWithDot(tier, memberNumber) : email}
      trailing={
        <>
          {status && <MembershipStatusChip status={status} icon={null} />}
          {suspendedAt && <Chip label="Suspended" tone="danger" />}
          {hasStaffRole && <Chip label="Staff" tone="primary" />}
        </>
      }
      onPress={onPress}
    />
  );
}
