import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import Button from '../../../components/buttons/Button';
import Chip from '../../../components/chips/Chip';
import TagPicker from '../../../components/inputs/TagPicker';
import BottomSheet from '../../../components/sheets/BottomSheet';
import {useGetContactOverviewQuery} from '../../../services/api';
import TagChips from '../TagChips';

const MAX_TAG_COUNT = 50;

export default function ContactTags({tags, onChange}) {
  const [isEditing, setIsEditing] = useState(false);
  const suggestions = useGetContactOverviewQuery().data?.tags;
  const closeSheet = () => {
    // Losing focus adds the tag that is still in the input.
    Keyboard.dismiss();
    setIsEditing(false);
  };

  return (
    <View>
      <TagChips tags={tags}>
        <Chip
          icon={tags.length > 0 ? PencilIcon : PlusIcon}
          label={tags.length > 0 ? 'Edit tags' : 'Add tag'}
          onPress={() => setIsEditing(true)}
        />
      </TagChips>
      <BottomSheet
        isVisible={isEditing}
        title="Tags"
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}>
        <TagPicker
          value={tags}
          suggestions={suggestions}
          canAddTags
          maxCount={MAX_TAG_COUNT}
          hint="Only you see your tags. Use them to filter your contacts."
          onChange={onChange}
        />
      </BottomSheet>
    </View>
  );
}
