import {showToast} from '../components/feedback/toast';
import {useUnblockUserMutation} from '../services/api';
import {useAsyncAction} from './useAsyncAction';

/** Returns `[unblockPerson, isUnblocking]` for a button. */
export function useUnblockAction(person) {
  const [unblockUser] = useUnblockUserMutation();

  return useAsyncAction(async () => {
    await unblockUser({userId: person.id}).unwrap();
    showToast({message: `${person.name} is unblocked`});
  });
}
