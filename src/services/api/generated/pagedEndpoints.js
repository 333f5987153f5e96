// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi} from '../baseApi';
import {definePagedEndpoint} from '../paging';

export const {
  useListCheckinEventsInfiniteQuery,
  useListChangedTicketsInfiniteQuery,
  useListCheckinConflictsInfiniteQuery,
  useListConversationsInfiniteQuery,
  useListMessagesInfiniteQuery,
  useListMessageChangesInfiniteQuery,
  useListPastTicketEventsInfiniteQuery,
  useListEventsInfiniteQuery,
  useSearchDirectoryInfiniteQuery,
  useListFellowAttendeesInfiniteQuery,
  useListNotificationsInfiniteQuery,
  useListPostsInfiniteQuery,
  useListConnectionsInfiniteQuery,
  useListBlockedUsersInfiniteQuery,
  useListReportsInfiniteQuery,
  useListMembersInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useListStaffAttendeesInfiniteQuery,
  useListOpenInvoicesInfiniteQuery,
  useListLedgerEntriesInfiniteQuery,
  useListStaffEventsInfiniteQuery,
  useListStaffPostsInfiniteQuery,
} = baseApi
  .enhanceEndpoints({
    addTagTypes: [
      'checkin',
      'messaging',
      'registrations',
      'events',
      'directory',
      'connections',
      'notifications',
      'news',
      'blocks',
      'moderation',
      'memberships',
      'audit',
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
      listConversations: build.infiniteQuery(definePagedEndpoint('/conversations', ['messaging'])),
      listMessages: build.infiniteQuery(
        definePagedEndpoint('/conversations/{conversation_id}/messages', ['messaging']),
      ),
      listMessageChanges: build.infiniteQuery(
        definePagedEndpoint('/conversations/{conversation_id}/message-changes', ['messaging']),
      ),
      listPastTicketEvents: build.infiniteQuery(
        definePagedEndpoint('/me/tickets/past-events', ['registrations']),
      ),
      listEvents: build.infiniteQuery(definePagedEndpoint('/events', ['events'])),
      searchDirectory: build.infiniteQuery(definePagedEndpoint('/directory', ['directory'])),
      listFellowAttendees: build.infiniteQuery(
        definePagedEndpoint('/events/{event_id}/attendees', ['connections']),
      ),
      listNotifications: build.infiniteQuery(
        definePagedEndpoint('/notifications', ['notifications']),
      ),
      listPosts: build.infiniteQuery(definePagedEndpoint('/posts', ['news'])),
      listConnections: build.infiniteQuery(definePagedEndpoint('/connections', ['connections'])),
      listBlockedUsers: build.infiniteQuery(definePagedEndpoint('/blocks', ['blocks'])),
      listReports: build.infiniteQuery(definePagedEndpoint('/staff/reports', ['moderation'])),
      listMembers: build.infiniteQuery(definePagedEndpoint('/staff/members', ['memberships'])),
      listAuditEntries: build.infiniteQuery(definePagedEndpoint('/staff/audit-entries', ['audit'])),
      listStaffAttendees: build.infiniteQuery(
        definePagedEndpoint('/staff/events/{event_id}/attendees', ['registrations']),
      ),
      listOpenInvoices: build.infiniteQuery(definePagedEndpoint('/staff/invoices', ['payments'])),
      listLedgerEntries: build.infiniteQuery(definePagedEndpoint('/staff/ledger', ['payments'])),
      listStaffEvents: build.infiniteQuery(definePagedEndpoint('/staff/events', ['events'])),
      listStaffPosts: build.infiniteQuery(definePagedEndpoint('/staff/posts', ['news'])),
    }),
  });
