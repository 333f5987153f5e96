/** The chip of each ticket status, in the order of the filter. */
export const TICKET_STATUSES = {
  confirmed: {label: 'Expected', tone: 'neutral'},
  checked_in: {label: 'Checked in', tone: 'success'},
  held: {label: 'Unpaid', tone: 'warning'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};
