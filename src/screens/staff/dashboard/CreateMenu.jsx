import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import IconButton from '../../../components/buttons/IconButton';
import ActionSheet from '../../../components/sheets/ActionSheet';

const MENU_ITEMS = [
  {label: 'New event', icon: CalendarDaysIcon, routeName: 'StaffEventForm'},
  {label: 'New announcement', icon: MegaphoneIcon, routeName: 'PostEditor'},
  {
    label: 'New newsletter',
    icon: NewspaperIcon,
    routeName: 'PostEditor',
    params: {kind: 'newsletter'},
  },
  {label: 'Add a member', icon: UserPlusIcon, routeName: 'StaffMemberForm'},
  {label: 'Import members', icon: TableCellsIcon, routeName: 'ImportMembers'},
];

export default function CreateMenu() {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const actions = MENU_ITEMS.map(({routeName, params, ...action}) => ({
    ...action,
    onPress: () => navigation.navigate(routeName, params),
  }));

  return (
    <>
      <IconButton icon={PlusIcon} label="Create" onPress={() => setIsVisible(true)} />
      <ActionSheet
        isVisible={isVisible}
        title="Create"
        actions={actions}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
