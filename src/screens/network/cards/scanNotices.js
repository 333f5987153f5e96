import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

const MY_CARD_INSTRUCTION = 'Ask them to open My card from the Network tab.';

export const SCAN_NOTICES = {
  submitting: {
    icon: UserPlusIcon,
    tone: 'neutral',
    title: 'Card found',
    message: 'Adding it to your contacts…',
  },
  queued: {
    icon: CheckIcon,
    tone: 'success',
    title: 'Card saved',
    message: 'It will appear in your contacts when you’re back online.',
  },
  ownCard: {
    icon: IdentificationIcon,
    tone: 'warning',
    title: 'That’s your own card',
    message: 'Scan someone else’s card, or let them scan yours.',
  },
  ticket: {
    icon: TicketIcon,
    tone: 'warning',
    title: 'That’s an event ticket',
    message: MY_CARD_INSTRUCTION,
  },
  membership: {
    icon: CreditCardIcon,
    tone: 'warning',
    title: 'That’s a membership card',
    message: MY_CARD_INSTRUCTION,
  },
  unknown: {
    icon: QrCodeIcon,
    tone: 'warning',
    title: 'That isn’t a Lapel card',
    message: MY_CARD_INSTRUCTION,
  },
  unavailable: {
    icon: NoSymbolIcon,
    tone: 'danger',
    title: 'This card isn’t available',
    message: 'Its link may have been reset. Ask its owner for a new one.',
  },
};
