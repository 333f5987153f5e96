import {StyleSheet} from 'react-native';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import EventCover from '../../../components/graphics/EventCover';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {useTagSpellings} from '../../../hooks/useTagSpellings';
import {radii, spacing} from '../../../theme';
import {formatTag} from '../../../utils/text';
import {useToolbarHeight} from './EventToolbar';

const MAX_CHIP_COUNT = 3;

export default function EventHero({event}) {
  const paddingTop = useToolbarHeight() + spacing.sm;
  const tags = useTagSpellings(event.tags);
  const tagCount = event.isRecommended ? MAX_CHIP_COUNT - 1 : MAX_CHIP_COUNT;

  return (
    <EventCover event={event} hasScrim style={[styles.cover, {paddingTop}]}>
      <FontScaleLimit>
        <ChipRow>
          {event.cancelledAt && <Chip label="Cancelled" tone="danger" />}
          {event.isRecommended && <Chip icon={SparklesIcon} label="Recommended" tone="accent" />}
          {tags.slice(0, tagCount).map(tag => (
            <Chip key={tag} label={formatTag(tag)} tone="cover" />
          ))}
        </ChipRow>
        <Text role="heading" variant="display" color="onHeader">
          {event.title}
        </Text>
      </FontScaleLimit>
    </EventCover>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 214,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
