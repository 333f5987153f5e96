import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import Text from '../../../components/text/Text';
import {convertToMajorUnits, formatMoney} from '../../../utils/money';
import {formatCompactNumber} from './formatCompactNumber';
import MonthlyChart from './MonthlyChart';

/** @param {{revenue: import('../../../services/api/generated/schema').CurrencyRevenue}} props */
export default function RevenueChart({revenue}) {
  const navigation = useNavigation();
  const {currency, duesCents, ticketCents, monthlyCents} = revenue;

  return (
    <MonthlyChart
      title={`Revenue in ${currency}`}
      period={`Last ${monthlyCents.length} months`}
      entries={monthlyCents}
      currentMonthIndex={monthlyCents.length - 1}
      formatValue={amountCents => formatCompactNumber(convertToMajorUnits(amountCents, currency))}
      describeValue={amountCents => formatMoney(amountCents, currency)}
      onPress={() => navigation.navigate('StaffPayments', {showsLedger: true})}>
      <View>
        <Text variant="display">{formatMoney(duesCents + ticketCents, currency)}</Text>
        <Text variant="caption" color="textSecondary">
          After refunds
        </Text>
      </View>
      <ChipRow>
        <Chip icon={IdentificationIcon} label={`Dues ${formatMoney(duesCents, currency)}`} />
        <Chip icon={TicketIcon} label={`Tickets ${formatMoney(ticketCents, currency)}`} />
      </ChipRow>
    </MonthlyChart>
  );
}
