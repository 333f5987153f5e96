import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import Chip from '../../components/chips/Chip';
import EventCover from '../../components/graphics/EventCover';
import Card from '../../components/layout/Card';
import Section from '../../components/layout/Section';
import Text from '../../components/text/Text';
import {useTagSpellings} from '../../hooks/useTagSpellings';
import {spacing} from '../../theme';
import {formatShortDate} from '../../utils/dates';
import {formatOffers} from '../../utils/events';
import {joinWithDot} from '../../utils/text';

/** @param {{event: import('../../services/api/generated/schema').EventListItem}} props */
function RecommendedEventCard({event}) {
  const navigation = useNavigation();
  const matchingTags = useTagSpellings(event.matchingTags);

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
      style={styles.card}>
      <EventCover event={event} isThumbnail style={styles.cover}>
        <Chip icon={SparklesIcon} label={`Matches ${matchingTags.join(', ')}`} tone="accent" />
      </EventCover>
      <View style={styles.body}>
        <Text variant="label" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinWithDot(formatShortDate(event.startsAt, event.timezone), formatOffers(event.offers))}
        </Text>
      </View>
    </Card>
  );
}

export default function RecommendedEvents({events, onSeeAll}) {
  return (
    <Section title="Recommended for you" action={{label: 'See all', onPress: onSeeAll}}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}>
        {events.map(event => (
          <RecommendedEventCard key={event.id} event={event} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps the scroll view from clipping the cards' shadows.
  carousel: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
  carouselContent: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  card: {width: 236},
  cover: {height: 92, padding: 10},
  body: {paddingHorizontal: 14, paddingVertical: spacing.md},
});
