// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi} from '../baseApi';
import {definePagedEndpoint} from '../paging';

export const {
  useListEventsInfiniteQuery,
  useListConnectionsInfiniteQuery,
  useSearchDirectoryInfiniteQuery,
  useListFellowAttendeesInfiniteQuery,
  useListConversationsInfiniteQuery,
  useListMessagesInfiniteQuery,
  useListMessageChangesInfiniteQuery,
  useListMembersInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useListPostsInfiniteQuery,
  useListPastTicketEventsInfiniteQuery,
  useListStaffEventsInfiniteQuery,
  useListStaffPostsInfiniteQuery,
} = baseApi
  .enhanceEndpoints({
    addTagTypes: [
      'events',
      'connections',
      'directory',
      'messaging',
      'memberships',
      'audit',
      'news',
      'registrations',
    ],
  })
  .injectEndpoints({
    endpoints: build => ({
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
      listMembers: build.infiniteQuery(definePagedEndpoint('/staff/members', ['memberships'])),
      listAuditEntries: build.infiniteQuery(definePagedEndpoint('/staff/audit-entries', ['audit'])),
      listPosts: build.infiniteQuery(definePagedEndpoint('/posts', ['news'])),
      listPastTicketEvents: build.infiniteQuery(
        definePagedEndpoint('/me/tickets/past-events', ['registrations']),
      ),
      listStaffEvents: build.infiniteQuery(definePagedEndpoint('/staff/events', ['events'])),
      listStaffPosts: build.infiniteQuery(definePagedEndpoint('/staff/posts', ['news'])),
    }),
  });
