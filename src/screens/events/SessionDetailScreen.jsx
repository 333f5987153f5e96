import {StyleSheet} from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import OutlineStarIcon from 'react-native-heroicons/outline/StarIcon';
import SolidStarIcon from 'react-native-heroicons/solid/StarIcon';

import Button from '../../components/buttons/Button';
import EventCover from '../../components/graphics/EventCover';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import PresentationRow from '../../components/lists/PresentationRow';
import RowGroup from '../../components/lists/RowGroup';
import DetailSkeleton from '../../components/skeletons/DetailSkeleton';
import ExpandableText from '../../components/text/ExpandableText';
import FontScaleLimit from '../../components/text/FontScaleLimit';
import Text from '../../components/text/Text';
import {spacing} from '../../theme';
import {formatDayLabel, formatDuration} from '../../utils/dates';
import {formatZonedTimeRange} from '../../utils/events';
import {joinWithDot} from '../../utils/text';
import AgendaItemBoundary from './agenda/AgendaItemBoundary';
import SpeakerRow from './agenda/SpeakerRow';
import {useAgendaQuery} from './agenda/useAgendaQuery';
import {useSessionStar} from './agenda/useSessionStar';

function AgendaButton({session}) {
  const {isStarred, toggleStar} = useSessionStar(session);
  const buttonProps = isStarred
    ? {label: 'Remove from my agenda', icon: SolidStarIcon, variant: 'secondary'}
    : {label: 'Add to my agenda', icon: OutlineStarIcon};

  return <Button onPress={toggleStar} {...buttonProps} />;
}

function SessionCard({event, session}) {
  return (
    <Card isPadded={false}>
      <EventCover event={event} hasScrim style={styles.cover}>
        <FontScaleLimit>
          <Text variant="captionStrong" color="onHeader" numberOfLines={2}>
            {event.title}
          </Text>
        </FontScaleLimit>
        <Text role="heading" variant="title" color="onHeader">
          {session.title}
        </Text>
      </EventCover>
      {Boolean(session.description) && (
        <ExpandableText numberOfLines={6} style={styles.description}>
          {session.description}
        </ExpandableText>
      )}
    </Card>
  );
}

function TimeAndRoom({event: {timezone, venueName}, session: {startsAt, endsAt, room}}) {
  return (
    <RowGroup>
      <ListRow
        icon={ClockIcon}
        title={formatZonedTimeRange({startsAt, endsAt}, timezone)}
        subtitle={joinWithDot(formatDayLabel(startsAt, timezone), formatDuration(startsAt, endsAt))}
      />
      {Boolean(room) && <ListRow icon={MapPinIcon} title={room} subtitle={venueName} />}
    </RowGroup>
  );
}

export default function SessionDetailScreen({route}) {
  const {eventId, sessionId} = route.params;
  const agendaQuery = useAgendaQuery(eventId);
  const session = agendaQuery.currentData?.sessions.find(({id}) => id === sessionId);

  return (
    <Screen title="Session" footer={session && <AgendaButton session={session} />}>
      <AgendaItemBoundary query={agendaQuery} item={session} skeleton={<DetailSkeleton />}>
        {({event}) => (
          <ScrollContent onRefresh={agendaQuery.refetch}>
            <SessionCard event={event} session={session} />
            <TimeAndRoom event={event} session={session} />
            {session.speakers.length > 0 && (
              <Section title="Speakers">
                <RowGroup>
                  {session.speakers.map(speaker => (
                    <SpeakerRow key={speaker.id} eventId={eventId} speaker={speaker} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {session.presentations.length > 0 && (
              <Section title="Presentations">
                <RowGroup>
                  {session.presentations.map(presentation => (
                    <PresentationRow
                      key={presentation.id}
                      eventId={eventId}
                      presentation={presentation}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </ScrollContent>
        )}
      </AgendaItemBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {minHeight: 112, justifyContent: 'flex-end', gap: 2, padding: spacing.lg},
  description: {padding: spacing.lg},
});
