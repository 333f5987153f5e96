// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi as api} from '../baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'accounts',
  'agenda',
  'stars',
  'files',
  'news',
  'organization',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query({
        query: () => ({url: `/health`}),
        providesTags: ['health'],
      }),
      signUp: build.mutation({
        query: queryArg => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signIn: build.mutation({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      getAccount: build.query({
        query: () => ({url: `/me`}),
        providesTags: ['accounts'],
      }),
      updateProfile: build.mutation({
        query: queryArg => ({
          url: `/me`,
          method: 'PUT',
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ['accounts'],
      }),
      getAgenda: build.query({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/agenda`,
        }),
        providesTags: ['agenda'],
      }),
      getStarredSessions: build.query({
        query: () => ({url: `/me/starred-sessions`}),
        providesTags: ['agenda', 'stars'],
      }),
      starSession: build.mutation({
        query: queryArg => ({
          url: `/me/starred-sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['stars'],
      }),
      unstarSession: build.mutation({
        query: queryArg => ({
          url: `/me/starred-sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['stars'],
      }),
      uploadPublicImage: build.mutation({
        query: queryArg => ({
          url: `/staff/images`,
          method: 'POST',
          body: queryArg.bodyUploadPublicImage,
        }),
        invalidatesTags: ['files'],
      }),
      getPost: build.query({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ['news'],
      }),
      getOrganization: build.query({
        query: () => ({url: `/organization`}),
        providesTags: ['organization'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as enhancedApi};
export const {
  useGetHealthQuery,
  useSignUpMutation,
  useSignInMutation,
  useGetAccountQuery,
  useUpdateProfileMutation,
  useGetAgendaQuery,
  useGetStarredSessionsQuery,
  useStarSessionMutation,
  useUnstarSessionMutation,
  useUploadPublicImageMutation,
  useGetPostQuery,
  useGetOrganizationQuery,
} = injectedRtkApi;
