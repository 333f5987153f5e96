import BellAlertIcon from 'react-native-heroicons/outline/BellAlertIcon';

import Button from '../../../components/Button';
import {useNotificationPermission} from '../../../hooks/useNotificationPermission';
import {isFuture} from '../eventTimes';

/** Asks for the notification permission, which the event's reminders need. */
export default function ReminderPrompt({event}) {
  const {status, requestPermission} = useNotificationPermission();

  if (status !== 'undetermined' || !isFuture(event.startsAt)) {
    return null;
  }
  return (
    <Button
      label="Remind me before it starts"
      icon={BellAlertIcon}
      variant="header"
      size="compact"
      onPress={requestPermission}
    />
  );
}
