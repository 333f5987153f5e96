import {useState} from 'react';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';

import IconButton from '../../../components/buttons/IconButton';
import ModerationSheets from '../../../components/moderation/ModerationSheets';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useModeration} from '../../../hooks/useModeration';

/** @param {{profile: import('../../../services/api/generated/schema').UserProfile}} props */
export default function ProfileMenu({profile}) {
  const moderation = useModeration(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (moderation.actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={EllipsisHorizontalIcon}
        label="More options"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={profile.name}
        actions={moderation.actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ModerationSheets {...moderation.sheetProps} />
    </>
  );
}
