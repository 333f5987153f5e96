import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import {showToast} from '../../components/feedback/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCreateConnectionMutation} from '../../services/api';

/** Returns the props of a Button or IconButton that adds `person` to the contacts. */
export function useConnectAction(person) {
  const [createConnection] = useCreateConnectionMutation();
  const [addContact, isAdding] = useAsyncAction(async () => {
    await createConnection({connectionRequest: {contactUserId: person.id}}).unwrap();
    showToast({message: `${person.name} is in your contacts`});
  });

  return {icon: UserPlusIcon, isBusy: isAdding, onPress: addContact};
}
