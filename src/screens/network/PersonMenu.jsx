import {useState} from 'react';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';

import IconButton from '../../components/buttons/IconButton';
import ModerationSheets from '../../components/moderation/ModerationSheets';
import ActionSheet from '../../components/sheets/ActionSheet';
import {useModeration} from '../../hooks/useModeration';

/** The header menu with Report and Block, followed by `extraActions`. */
export default function PersonMenu({person, extraActions = [], isBusy}) {
  const moderation = useModeration(person);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = [...moderation.actions, ...extraActions];

  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={EllipsisHorizontalIcon}
        label="More options"
        isBusy={isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={person.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ModerationSheets {...moderation.sheetProps} />
    </>
  );
}
