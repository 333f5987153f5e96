// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi} from '../baseApi';
import {definePagedEndpoint} from '../paging';

export const {
  useListConnectionsInfiniteQuery,
  useSearchDirectoryInfiniteQuery,
  useListFellowAttendeesInfiniteQuery,
  useListPostsInfiniteQuery,
} = baseApi
  .enhanceEndpoints({addTagTypes: ['connections', 'directory', 'news']})
  .injectEndpoints({
    endpoints: build => ({
      listConnections: build.infiniteQuery(definePagedEndpoint('/connections', ['connections'])),
      searchDirectory: build.infiniteQuery(definePagedEndpoint('/directory', ['directory'])),
      listFellowAttendees: build.infiniteQuery(
        definePagedEndpoint('/events/{event_id}/attendees', ['connections']),
      ),
      listPosts: build.infiniteQuery(definePagedEndpoint('/posts', ['news'])),
    }),
  });
