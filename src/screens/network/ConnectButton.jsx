import Button from '../../components/Button';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCreateConnectionMutation} from '../../services/api';

export default function ConnectButton({person, ...buttonProps}) {
  const [createConnection] = useCreateConnectionMutation();
  const [addContact, isAdding] = useAsyncAction(async () => {
    await createConnection({connectionRequest: {contactUserId: person.id}}).unwrap();
    showToast({message: `${person.name} is in your contacts`});
  });

  return (
    <Button
      label="Connect"
      aria-label={`Connect with ${person.name}`}
      isBusy={isAdding}
      onPress={addContact}
      {...buttonProps}
    />
  );
}
