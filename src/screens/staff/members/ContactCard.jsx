import {StyleSheet, View} from 'react-native';

import Chip from '../../../components/chips/Chip';
import Avatar from '../../../components/graphics/Avatar';
import ContactLinkRow from '../../../components/lists/ContactLinkRow';
import RowGroup from '../../../components/lists/RowGroup';
import Text from '../../../components/text/Text';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {spacing} from '../../../theme';
import {joinWithDot} from '../../../utils/text';

/** @param {{member: import('../../../services/api/generated/schema').MemberDetail}} props */
export default function ContactCard({member}) {
  const isTextLarge = useIsTextLarge();
  const position = joinWithDot(member.title, member.company);

  return (
    <RowGroup>
      <View style={[styles.identity, !isTextLarge && styles.identityRow]}>
        <Avatar person={member} size={64} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {member.name || 'No name yet'}
          </Text>
          {Boolean(position) && (
            <Text variant="caption" color="textSecondary">
              {position}
            </Text>
          )}
          {member.hasStaffRole && <Chip label="Staff" tone="primary" />}
        </View>
      </View>
      <ContactLinkRow
        type="email"
        address={member.email}
        subtitle={member.isEmailVerified ? 'Email' : 'Email, not verified yet'}
      />
      {Boolean(member.phone) && <ContactLinkRow type="phone" address={member.phone} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  identity: {gap: spacing.md, padding: spacing.lg},
  identityRow: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1, gap: spacing.xs},
});
