import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';

export const POST_KINDS = {
  announcement: {label: 'Announcement', icon: MegaphoneIcon},
  newsletter: {label: 'Newsletter', icon: NewspaperIcon},
};
