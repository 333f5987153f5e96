import dayjs from 'dayjs';
import {useState} from 'react';
import {View} from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import Button from '../../../components/buttons/Button';
import ChipRow from '../../../components/chips/ChipRow';
import SelectableChip from '../../../components/chips/SelectableChip';
import {showToast} from '../../../components/feedback/toast';
import DateTimeField from '../../../components/inputs/DateTimeField';
import ListRow from '../../../components/lists/ListRow';
import BottomSheet from '../../../components/sheets/BottomSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {formatTime} from '../../../utils/dates';
import {formatFollowUpDay} from '../followUpDates';

const PRESET_HOUR = 10;
const PRESETS = [
  {label: 'Tomorrow', dayCount: 1},
  {label: 'In 3 days', dayCount: 3},
  {label: 'In a week', dayCount: 7},
];

function getPresetInstant({dayCount}) {
  return dayjs().add(dayCount, 'day').hour(PRESET_HOUR).startOf('hour').toISOString();
}

export default function FollowUpRow({followUpAt, onChange}) {
  const {notifications} = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(null);
  const isDraftPast = dayjs().isAfter(draft);

  function openSheet() {
    const isUpcoming = followUpAt && dayjs().isBefore(followUpAt);
    setDraft(isUpcoming ? followUpAt : getPresetInstant(PRESETS[0]));
    setIsEditing(true);
  }

  function saveFollowUp(instant) {
    setIsEditing(false);
    onChange(instant);
  }

  const [setReminder, isSettingReminder] = useAsyncAction(async () => {
    const permission = await notifications.requestPermission();
    saveFollowUp(draft);
    if (permission !== 'granted') {
      showToast({
        message: 'Notifications are off, so this only shows in your contacts.',
        tone: 'warning',
      });
    }
  });

  return (
    <View>
      <ListRow
        icon={BellIcon}
        title="Follow up"
        subtitle={
          followUpAt
            ? `${formatFollowUpDay(followUpAt)}, ${formatTime(followUpAt)}`
            : 'Set a reminder'
        }
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isEditing}
        title="Remind me"
        onClose={() => setIsEditing(false)}
        footer={
          <>
            <Button
              label="Set reminder"
              disabled={isDraftPast}
              isBusy={isSettingReminder}
              onPress={setReminder}
            />
            {Boolean(followUpAt) && (
              <Button
                label="Mark as done"
                icon={CheckIcon}
                variant="secondary"
                onPress={() => saveFollowUp(null)}
              />
            )}
          </>
        }>
        <ChipRow>
          {PRESETS.map(preset => (
            <SelectableChip
              key={preset.label}
              role="radio"
              hasOutline
              label={preset.label}
              isSelected={dayjs(getPresetInstant(preset)).isSame(draft)}
              onPress={() => setDraft(getPresetInstant(preset))}
            />
          ))}
        </ChipRow>
        <DateTimeField
          label="Date and time"
          value={draft}
          error={isDraftPast ? 'Choose a time in the future.' : undefined}
          onChange={setDraft}
        />
      </BottomSheet>
    </View>
  );
}
