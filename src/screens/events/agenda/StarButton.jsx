import OutlineStarIcon from 'react-native-heroicons/outline/StarIcon';
import SolidStarIcon from 'react-native-heroicons/solid/StarIcon';

import IconButton from '../../../components/buttons/IconButton';
import {useSessionStar} from './useSessionStar';

export default function StarButton({session, ...buttonProps}) {
  const {isStarred, toggleStar} = useSessionStar(session);

  return (
    <IconButton
      icon={isStarred ? SolidStarIcon : OutlineStarIcon}
      label={`${isStarred ? 'Unstar' : 'Star'} ${session.title}`}
      color={isStarred ? 'star' : undefined}
      onPress={toggleStar}
      {...buttonProps}
    />
  );
}
