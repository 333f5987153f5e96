import {useNavigation} from '@react-navigation/native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';

import IconButton from './IconButton';

export default function BackButton(iconButtonProps) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon={ChevronLeftIcon}
      label="Back"
      onPress={() => navigation.goBack()}
      {...iconButtonProps}
    />
  );
}
