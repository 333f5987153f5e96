import {useNavigation} from '@react-navigation/native';
import ChatBubbleLeftIcon from 'react-native-heroicons/outline/ChatBubbleLeftIcon';

import Button from '../../components/buttons/Button';

export default function MessageButton({userId, variant}) {
  const navigation = useNavigation();

  return (
    <Button
      label="Message"
      icon={ChatBubbleLeftIcon}
      size="compact"
      variant={variant}
      onPress={() => navigation.navigate('Conversation', {userId})}
    />
  );
}
