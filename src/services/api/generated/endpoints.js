// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi as api} from '../baseApi';
export const addTagTypes = ['health', 'auth', 'accounts', 'files', 'news', 'organization'];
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
  useUploadPublicImageMutation,
  useGetPostQuery,
  useGetOrganizationQuery,
} = injectedRtkApi;
