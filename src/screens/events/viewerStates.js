import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

/** For each `viewerState` of an event: its chip, and the button that continues from it. */
export const VIEWER_STATES = {
  registered: {
    chip: {label: 'Registered', tone: 'success', icon: CheckIcon},
    headline: 'You’re going',
    action: {label: 'Show ticket', routeName: 'Ticket'},
  },
  held: {
    chip: {label: 'Seats held', tone: 'warning'},
    action: {
      label: 'Resume payment',
      routeName: 'Registration',
      params: {opensPayment: true},
      requiresNetwork: true,
    },
  },
  invoiced: {
    chip: {label: 'Payment due', tone: 'warning'},
    action: {label: 'View invoice', routeName: 'Registration'},
  },
  offered: {
    chip: {label: 'Seat available', tone: 'success'},
    action: {label: 'Claim your seat', routeName: 'Registration', requiresNetwork: true},
  },
  waitlisted: {
    chip: {label: 'On the waitlist', tone: 'warning'},
    action: {label: 'View waitlist', routeName: 'Registration'},
  },
};
