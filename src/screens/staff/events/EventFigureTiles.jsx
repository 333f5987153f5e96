import {formatMoney} from '../../../utils/money';
import {formatNumber} from '../../../utils/text';
import StatTileRow from '../common/StatTileRow';

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function EventFigureTiles({event}) {
  const {soldCount, capacity, revenue} = event;
  const amounts = revenue.map(({amountCents, currency}) => formatMoney(amountCents, currency));
  const tiles = [
    {label: 'Sold or held', value: `${formatNumber(soldCount)} of ${formatNumber(capacity)}`},
    {label: 'Net revenue', value: amounts.join('\n') || '–'},
  ];

  return <StatTileRow tiles={tiles} valueVariant="heading" />;
}
