import {StyleSheet} from 'react-native';

import ButtonRow from '../../../components/ButtonRow';
import {spacing} from '../../../theme';
import {formatMoney} from '../../../utils/money';
import {formatNumber} from '../../../utils/text';
import StatTile from '../shared/StatTile';

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function EventFigureTiles({event}) {
  const amounts = event.revenue.map(({amountCents, currency}) =>
    formatMoney(amountCents, currency),
  );

  return (
    <ButtonRow style={styles.tiles}>
      <StatTile
        label="Seats sold"
        value={`${formatNumber(event.soldCount)} of ${formatNumber(event.capacity)}`}
        valueVariant="heading"
      />
      <StatTile label="Net revenue" value={amounts.join('\n') || '–'} valueVariant="heading" />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tiles: {gap: spacing.md},
});
