// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi as api} from '../baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'accounts',
  'agenda',
  'stars',
  'files',
  'memberships',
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
      getMembership: build.query({
        query: () => ({url: `/me/membership`}),
        providesTags: ['memberships'],
      }),
      listTiers: build.query({
        query: () => ({url: `/tiers`}),
        providesTags: ['memberships'],
      }),
      startFreeTerm: build.mutation({
        query: queryArg => ({
          url: `/me/membership/free-terms`,
          method: 'POST',
          body: queryArg.termRequest,
        }),
        invalidatesTags: ['memberships'],
      }),
      requestDuesInvoice: build.mutation({
        query: queryArg => ({
          url: `/me/membership/invoice`,
          method: 'POST',
          body: queryArg.termRequest,
        }),
        invalidatesTags: ['memberships'],
      }),
      cancelOwnDuesInvoice: build.mutation({
        query: () => ({url: `/me/membership/invoice`, method: 'DELETE'}),
        invalidatesTags: ['memberships'],
      }),
      listStaffTiers: build.query({
        query: () => ({url: `/staff/tiers`}),
        providesTags: ['memberships'],
      }),
      createTier: build.mutation({
        query: queryArg => ({
          url: `/staff/tiers`,
          method: 'POST',
          body: queryArg.tierInput,
        }),
        invalidatesTags: ['memberships'],
      }),
      updateTier: build.mutation({
        query: queryArg => ({
          url: `/staff/tiers/${encodeURIComponent(String(queryArg.tierId))}`,
          method: 'PUT',
          body: queryArg.tierInput,
        }),
        invalidatesTags: ['memberships'],
      }),
      deleteTier: build.mutation({
        query: queryArg => ({
          url: `/staff/tiers/${encodeURIComponent(String(queryArg.tierId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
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
  useGetMembershipQuery,
  useListTiersQuery,
  useStartFreeTermMutation,
  useRequestDuesInvoiceMutation,
  useCancelOwnDuesInvoiceMutation,
  useListStaffTiersQuery,
  useCreateTierMutation,
  useUpdateTierMutation,
  useDeleteTierMutation,
  useGetPostQuery,
  useGetOrganizationQuery,
} = injectedRtkApi;
