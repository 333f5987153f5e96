// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi} from '../baseApi';
import {definePagedEndpoint} from '../paging';

export const {
  useListCheckinEventsInfiniteQuery,
  useListChangedTicketsInfiniteQuery,
  useListCheckinConflictsInfiniteQuery,
  useListEventsInfiniteQuery,
  useListConnectionsInfiniteQuery,
  useSearchDirectoryInfiniteQuery,
  useListFellowAttendeesInfiniteQuery,
  useListConversationsInfiniteQuery,
  useListMessagesInfiniteQuery,
  useListMessageChangesInfiniteQuery,
  useListNotificationsInfiniteQuery,
  useListBlockedUsersInfiniteQuery,
  useListReportsInfiniteQuery,
  useListMembersInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useListPostsInfiniteQuery,
  useListPastTicketEventsInfiniteQuery,
  useListStaffAttendeesInfiniteQuery,
  useListOpenInvoicesInfiniteQuery,
  useListLedgerEntriesInfiniteQuery,
  useListStaffEventsInfiniteQuery,
  useListStaffPostsInfiniteQuery,
} = baseApi
  .enhanceEndpoints({
    addTagTypes: [
      'checkin',
      'events',
      'connections',
      'directory',
      'messaging',
      'notifications',
      'blocks',
      'moderation',
      'memberships',
      'audit',
      'news',
      'registrations',
      'payments',
    ],
  })
  .injectEndpoints({
    endpoints: build => ({
      listCheckinEvents: build.infiniteQuery(definePagedEndpoint('/checkin/events', ['checkin'])),
      listChangedTickets: build.infiniteQuery(
        definePagedEndpoint('/checkin/events/{event_id}/tickets', ['checkin']),
      ),
      listCheckinConflicts: build.infiniteQuery(
        definePagedEndpoint('/checkin/events/{event_id}/conflicts', ['checkin']),
      ),
      listEvents: build.infiniteQuery(definePagedEndpoint('/events', ['events'])),
      listConnections: build.infiniteQuery(definePagedEndpoint('/connections', ['connections'])),
      searchDirectory: build.infiniteQuery(definePagedEndpoint('/directory', ['directory'])),
      listFellowAttendees: build.infiniteQuery(
        definePagedEndpoint('/events/{event_id}/attendees', ['connections']),
      ),
      listConversations: build.infiniteQuery(definePagedEndpoint('/conversations', ['messaging'])),
      listMessages: build.infiniteQuery(
        definePagedEndpoint('/conversations/{conversation_id}/messages', ['messaging']),
      ),
      listMessageChanges: build.infiniteQuery(
        definePagedEndpoint('/conversations/{conversation_id}/message-changes', ['messaging']),
      ),
      listNotifications: build.infiniteQuery(
        definePagedEndpoint('/notifications', ['notifications']),
      ),
      listBlockedUsers: build.infiniteQuery(definePagedEndpoint('/blocks', ['blocks'])),
      listReports: build.infiniteQuery(definePagedEndpoint('/staff/reports', ['moderation'])),
      listMembers: build.infiniteQuery(definePagedEndpoint('/staff/members', ['memberships'])),
      listAuditEntries: build.infiniteQuery(definePagedEndpoint('/staff/audit-entries', ['audit'])),
      listPosts: build.infiniteQuery(definePagedEndpoint('/posts', ['news'])),
      listPastTicketEvents: build.infiniteQuery(
        definePagedEndpoint('/me/tickets/past-events', ['registrations']),
      ),
      listStaffAttendees: build.infiniteQuery(
        definePagedEndpoint('/staff/events/{event_id}/attendees', ['registrations']),
      ),
      listOpenInvoices: build.infiniteQuery(definePagedEndpoint('/staff/invoices', ['payments'])),
      listLedgerEntries: build.infiniteQuery(definePagedEndpoint('/staff/ledger', ['payments'])),
      listStaffEvents: build.infiniteQuery(definePagedEndpoint('/staff/events', ['events'])),
      listStaffPosts: build.infiniteQuery(definePagedEndpoint('/staff/posts', ['news'])),
    }),
  });
