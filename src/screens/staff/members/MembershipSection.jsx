import {useNavigation} from '@react-navigation/native';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import DocumentMinusIcon from 'react-native-heroicons/outline/DocumentMinusIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import MembershipCard from '../../../components/membership/MembershipCard';
import {useCancelMemberInvoiceMutation, useEndMembershipMutation} from '../../../services/api';
import {formatDate} from '../../../utils/dates';
import {isLifetime} from '../../../utils/membership';
import {formatMoney} from '../../../utils/money';
import {joinWithDot} from '../../../utils/text';
import ConfirmedActionRow from './ConfirmedActionRow';

const CANCEL_INVOICE_CONFIRMATION = {
  title: 'Cancel this invoice?',
  message: 'It leaves the open invoices, and the member can ask for a new one.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep invoice',
};
const END_MEMBERSHIP_CONFIRMATION = {
  title: 'End this membership?',
  message:
    'The card and benefits stop working at once. The account, tickets and payment history stay, ' +
    'and nothing is refunded.',
  confirmLabel: 'Yes, end it',
};

/** @param {{member: import('../../../services/api/generated/schema').MemberDetail}} props */
export default function MembershipSection({member}) {
  const navigation = useNavigation();
  const [cancelMemberInvoice] = useCancelMemberInvoiceMutation();
  const [endMembership] = useEndMembershipMutation();
  const {id: userId, membership} = member;
  const invoice = membership?.invoice;
  const editMembership = () => navigation.navigate('StaffMembershipForm', {member});

  return (
    <>
      {membership && (
        <MembershipCard membership={membership} variant="compact" onPress={editMembership} />
      )}
      <RowGroup>
        {!membership && (
          <ListRow title="Not a member" subtitle="Can attend events that are open to everyone" />
        )}
        {invoice && (
          <ListRow
            title={`Open invoice ${invoice.reference}`}
            subtitle={joinWithDot(
              formatMoney(invoice.amountCents, invoice.currency),
              invoice.tier,
              formatDate(invoice.invoicedAt),
            )}
          />
        )}
        {!(membership && isLifetime(membership)) && (
          <ListRow
            icon={BanknotesIcon}
            title={invoice ? 'Mark invoice received' : 'Record a payment'}
            onPress={() => navigation.navigate('StaffDuesForm', {member})}
          />
        )}
        <ListRow
          icon={PencilSquareIcon}
          title={membership ? 'Change tier or expiry' : 'Grant a membership'}
          onPress={editMembership}
        />
        {invoice && (
          <ConfirmedActionRow
            icon={DocumentMinusIcon}
            tone="danger"
            title="Cancel invoice"
            confirmation={CANCEL_INVOICE_CONFIRMATION}
            action={() => cancelMemberInvoice({userId}).unwrap()}
            successMessage="Invoice cancelled"
          />
        )}
        {membership && (
          <ConfirmedActionRow
            icon={XCircleIcon}
            tone="danger"
            title="End membership"
            confirmation={END_MEMBERSHIP_CONFIRMATION}
            action={() => endMembership({userId}).unwrap()}
            successMessage="Membership ended"
          />
        )}
      </RowGroup>
    </>
  );
}
