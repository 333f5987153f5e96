import {useState} from 'react';

import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import ContactRow from './ContactRow';

const COLLAPSED_ROW_COUNT = 3;

export default function FollowUpSection({connections}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleConnections = isExpanded ? connections : connections.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'See all',
    onPress: () => setIsExpanded(!isExpanded),
  };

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
