import {StyleSheet} from 'react-native';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';

import EmptyState from '../../../components/feedback/EmptyState';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';

export default function ImportIntroduction({icon, title, message, facts, formats, maxMegabytes}) {
  return (
    <>
      <EmptyState icon={icon} title={title} message={message} style={styles.heading} />
      <RowGroup>
        <ListRow
          icon={ClipboardDocumentCheckIcon}
          title="You see a preview first"
          subtitle="Nothing is saved until you confirm."
        />
        {facts.map(fact => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" style={styles.limits}>
        {formats}, up to {maxMegabytes} MB and 100,000 rows
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: spacing.md},
  limits: {textAlign: 'center'},
});
