import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';

import Button from '../../components/buttons/Button';
import {useLinkRequest} from './useLinkRequest';

export default function EmailLinkButton() {
  const [sendLink, isSending] = useLinkRequest();

  return (
    <Button
      label="Email me a sign-in link"
      icon={EnvelopeIcon}
      variant="secondary"
      isBusy={isSending}
      onPress={sendLink}
    />
  );
}
