import {useState} from 'react';
import {useSelector} from 'react-redux';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import {selectFollowUps} from '../../../store/connectionOutbox';
import ContactRow from './ContactRow';

const COLLAPSED_ROW_COUNT = 3;

export default function FollowUpSection() {
  const connections = useSelector(selectFollowUps) ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleConnections = isExpanded ? connections : connections.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'See all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  if (connections.length === 0) {
    return null;
  }
  return (
    <Section title="Follow up" action={connections.length > COLLAPSED_ROW_COUNT && toggleAction}>
      <RowGroup>
        {visibleConnections.map(connection => (
          <ContactRow key={connection.id} connection={connection} isFollowUp />
        ))}
      </RowGroup>
    </Section>
  );
}
