import {useGetMyTicketsQuery} from '../services/api';

/** The user's tickets, unpaid orders and waitlist entries at events that have not ended. */
export function useMyTickets() {
  return useGetMyTicketsQuery();
}
