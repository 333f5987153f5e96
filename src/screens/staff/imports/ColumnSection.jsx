import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ArrowRightIcon from 'react-native-heroicons/outline/ArrowRightIcon';

import TextButton from '../../../components/buttons/TextButton';
import Icon from '../../../components/graphics/Icon';
import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';

// Keeps the rows that need a fix on the first screen.
const COLLAPSED_ROW_COUNT = 3;

/** @param {{layout: import('../../../services/api/generated/schema').ImportLayout}} props */
export default function ColumnSection({layout, onEdit}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = layout.fields.filter(field => field.columnName || field.isRequired);
  const isCollapsed = !isExpanded && fields.length > COLLAPSED_ROW_COUNT + 1;
  const visibleFields = isCollapsed ? fields.slice(0, COLLAPSED_ROW_COUNT) : fields;

  return (
    <Section title="Columns" action={{label: 'Edit', onPress: onEdit}}>
      <RowGroup>
        {visibleFields.map(field => (
          <ColumnRow key={field.name} field={field} />
        ))}
        {isCollapsed && (
          <TextButton
            label={`Show all ${fields.length}`}
            size="compact"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function ColumnRow({field}) {
  return (
    <View accessible style={styles.row}>
      <Text color={field.columnName ? 'textSecondary' : 'danger'} style={styles.columnName}>
        {field.columnName ?? 'No column'}
      </Text>
      <Icon icon={ArrowRightIcon} size={16} color="textSecondary" />
      <Text variant="label" style={styles.fieldLabel}>
        {field.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  columnName: {flex: 1},
  fieldLabel: {maxWidth: '50%'},
});
