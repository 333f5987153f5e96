import {useWindowDimensions} from 'react-native';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import {useDispatch} from 'react-redux';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import Banner from '../../../components/feedback/Banner';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import {editConnection} from '../../../store/connectionOutbox';
import AboutCard from '../AboutCard';
import ContactDetails from '../ContactDetails';
import MessageButton from '../MessageButton';
import PersonHeader from '../PersonHeader';
import ContactMenu from './ContactMenu';
import ContactTags from './ContactTags';
import FollowUpRow from './FollowUpRow';
import MetAtRow from './MetAtRow';
import NotesCard from './NotesCard';
import {useSaveToPhone} from './useSaveToPhone';

// Below this width, "Save to phone" wraps beside its icon.
const MIN_WIDE_WINDOW_WIDTH = 375;

/** @param {{connection: import('../../../services/api/generated/schema').ConnectionDetail}} props */
export default function ContactDetail({connection, onRefresh}) {
  const {contact} = connection;
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH;
  const dispatch = useDispatch();
  const {saveToPhone, isSaving, isDenied, openSettings} = useSaveToPhone(contact);
  const editField = (field, value) => dispatch(editConnection(connection, field, value));

  return (
    <Screen
      offlineMessage="Edits are saved for later"
      header={
        <PersonHeader person={contact} right={<ContactMenu connection={connection} />}>
          {!contact.isDeleted && (
            <ButtonRow>
              <MessageButton userId={contact.id} variant="accent" />
              {!isDenied && (
                <Button
                  label="Save to phone"
                  icon={isNarrow ? undefined : UserPlusIcon}
                  size="compact"
                  variant="header"
                  isBusy={isSaving}
                  onPress={saveToPhone}
                />
              )}
            </ButtonRow>
          )}
        </PersonHeader>
      }>
      <ScrollContent onRefresh={onRefresh}>
        {isDenied && (
          <Banner
            tone="warning"
            title="Contacts access is off."
            message="Turn it on to save people to your phone."
            action={{label: 'Open Settings', onPress: openSettings}}
          />
        )}
        {contact.isDeleted && (
          <Banner message="This person deleted their account. Your notes are still yours." />
        )}
        <MetAtRow
          event={connection.metAtEvent}
          addedAt={connection.createdAt}
          onChange={event => editField('metAtEvent', event)}
        />
        <NotesCard notes={connection.notes} onSave={notes => editField('notes', notes)}>
          <ContactTags tags={connection.tags} onChange={tags => editField('tags', tags)} />
        </NotesCard>
        {!contact.isDeleted && (
          <ContactDetails person={contact}>
            <FollowUpRow
              followUpAt={connection.followUpAt}
              onChange={followUpAt => editField('followUpAt', followUpAt)}
            />
          </ContactDetails>
        )}
        <AboutCard person={contact} />
      </ScrollContent>
    </Screen>
  );
}
