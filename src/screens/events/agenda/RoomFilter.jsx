import {useState} from 'react';
import FunnelIcon from 'react-native-heroicons/outline/FunnelIcon';

import IconButton from '../../../components/buttons/IconButton';
import OptionList from '../../../components/inputs/OptionList';
import BottomSheet from '../../../components/sheets/BottomSheet';

const ALL_ROOMS_OPTION = {value: null, label: 'All rooms'};

export default function RoomFilter({rooms, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const options = [ALL_ROOMS_OPTION, ...rooms.map(room => ({value: room, label: room}))];

  function selectRoom(room) {
    setIsOpen(false);
    onChange(room);
  }

  return (
    <>
      <IconButton
        icon={FunnelIcon}
        label="Filter by room"
        variant={value ? 'primary' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title="Room"
        isScrollable={false}
        onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={value} onSelect={selectRoom} />
      </BottomSheet>
    </>
  );
}
