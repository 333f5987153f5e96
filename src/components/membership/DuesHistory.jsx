import {useNavigation} from '@react-navigation/native';

import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {joinWithDot} from '../../utils/text';
import Chip from '../chips/Chip';
import Section from '../layout/Section';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';

/** @param {{payments: import('../../services/api/generated/schema').PastDuesPayment[]}} props */
export default function DuesHistory({title, payments}) {
  const navigation = useNavigation();

  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {payments.map(({id, amountCents, currency, createdAt, paidAt}) => (
          <ListRow
            key={id}
            title={formatDate(paidAt ?? createdAt)}
            subtitle={joinWithDot(formatMoney(amountCents, currency), paidAt && 'Receipt')}
            trailing={paidAt ? <Chip label="Paid" tone="success" /> : <Chip label="Processing" />}
            onPress={paidAt ? () => navigation.navigate('Receipt', {paymentId: id}) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
