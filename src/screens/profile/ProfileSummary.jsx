import {StyleSheet, View} from 'react-native';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';

import Chip from '../../components/chips/Chip';
import ChipRow from '../../components/chips/ChipRow';
import Avatar from '../../components/graphics/Avatar';
import Icon from '../../components/graphics/Icon';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ExpandableText from '../../components/text/ExpandableText';
import Text from '../../components/text/Text';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useTagSpellings} from '../../hooks/useTagSpellings';
import {spacing} from '../../theme';
import {formatEmail, formatTag, joinWithDot} from '../../utils/text';

/** @param {{user: import('../../services/api/generated/schema').Account}} props */
export default function ProfileSummary({user}) {
  const isTextLarge = useIsTextLarge();
  const interests = useTagSpellings(user.interests);
  const position = joinWithDot(user.title, user.company);

  return (
    <Card>
      <View style={[styles.identity, isTextLarge && styles.stackedIdentity]}>
        <Avatar person={user} size={64} style={styles.avatar} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {user.name}
          </Text>
          {Boolean(position) && (
            <Text variant="caption" color="textSecondary">
              {position}
            </Text>
          )}
        </View>
      </View>
      {Boolean(user.bio) && <ExpandableText numberOfLines={2}>{user.bio}</ExpandableText>}
      {interests.length > 0 && (
        <ChipRow>
          {interests.map(interest => (
            <Chip key={interest} label={formatTag(interest)} />
          ))}
        </ChipRow>
      )}
      <Divider />
      <View style={styles.details}>
        <Detail icon={EnvelopeIcon} text={formatEmail(user.email)} />
        {Boolean(user.phone) && <Detail icon={PhoneIcon} text={user.phone} />}
        {user.isMember && (
          <Detail
            icon={user.directoryVisible ? EyeIcon : EyeSlashIcon}
            text={user.directoryVisible ? 'Shown in the directory' : 'Hidden from the directory'}
          />
        )}
      </View>
    </Card>
  );
}

function Detail({icon, text}) {
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
        style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  stackedIdentity: {flexDirection: 'column', alignItems: 'stretch'},
  avatar: {alignSelf: 'flex-start'},
  texts: {flexShrink: 1, gap: 2},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: 6},
  detail: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  detailText: {minWidth: 0, flexShrink: 1},
});
