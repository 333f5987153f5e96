// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi} from '../baseApi';
import {definePagedEndpoint} from '../paging';

export const {useListPostsInfiniteQuery} = baseApi
  .enhanceEndpoints({addTagTypes: ['news']})
  .injectEndpoints({
    endpoints: build => ({listPosts: build.infiniteQuery(definePagedEndpoint('/posts', ['news']))}),
  });
