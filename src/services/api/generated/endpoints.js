// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import {baseApi as api} from '../baseApi';
export const addTagTypes = [
  'health',
  'checkin',
  'messaging',
  'registrations',
  'home',
  'events',
  'agenda',
  'stars',
  'connections',
  'files',
  'notifications',
  'news',
  'organization',
  'accounts',
  'deletion',
  'memberships',
  'blocks',
  'payments',
  'auth',
  'cards',
  'moderation',
  'dashboard',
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
      checkInTicket: build.mutation({
        query: queryArg => ({
          url: `/checkin`,
          method: 'POST',
          body: queryArg.checkinRequest,
        }),
        invalidatesTags: ['checkin'],
      }),
      synchronizeScans: build.mutation({
        query: queryArg => ({
          url: `/checkin/batch`,
          method: 'POST',
          body: queryArg.scanBatch,
        }),
        invalidatesTags: ['checkin'],
      }),
      undoCheckin: build.mutation({
        query: queryArg => ({
          url: `/checkin/tickets/${encodeURIComponent(String(queryArg.ticketId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['checkin'],
      }),
      describeSocket: build.query({
        query: () => ({url: `/ws`}),
        providesTags: ['messaging'],
      }),
      getRegistrationOptions: build.query({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/registration-options`,
        }),
        providesTags: ['registrations'],
      }),
      createRegistration: build.mutation({
        query: queryArg => ({
          url: `/registrations`,
          method: 'POST',
          body: queryArg.registrationRequest,
        }),
        invalidatesTags: ['registrations'],
      }),
      getRegistration: build.query({
        query: queryArg => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}`,
        }),
        providesTags: ['registrations'],
      }),
      cancelHold: build.mutation({
        query: queryArg => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['registrations'],
      }),
      requestTicketInvoice: build.mutation({
        query: queryArg => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/invoice`,
          method: 'POST',
        }),
        invalidatesTags: ['registrations'],
      }),
      joinWaitlist: build.mutation({
        query: queryArg => ({
          url: `/ticket-types/${encodeURIComponent(String(queryArg.ticketTypeId))}/waitlist`,
          method: 'PUT',
        }),
        invalidatesTags: ['registrations'],
      }),
      leaveWaitlist: build.mutation({
        query: queryArg => ({
          url: `/ticket-types/${encodeURIComponent(String(queryArg.ticketTypeId))}/waitlist`,
          method: 'DELETE',
        }),
        invalidatesTags: ['registrations'],
      }),
      openConversation: build.mutation({
        query: queryArg => ({
          url: `/conversations`,
          method: 'POST',
          body: queryArg.conversationRequest,
        }),
        invalidatesTags: ['messaging'],
      }),
      getUnreadSummary: build.query({
        query: () => ({url: `/conversations/unread`}),
        providesTags: ['messaging'],
      }),
      markAllConversationsRead: build.mutation({
        query: () => ({url: `/conversations/read`, method: 'POST'}),
        invalidatesTags: ['messaging'],
      }),
      getConversation: build.query({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ['messaging'],
      }),
      renameGroup: build.mutation({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/name`,
          method: 'PUT',
          body: queryArg.groupNameRequest,
        }),
        invalidatesTags: ['messaging'],
      }),
      setConversationMuted: build.mutation({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/mute`,
          method: 'PUT',
          body: queryArg.muteRequest,
        }),
        invalidatesTags: ['messaging'],
      }),
      addGroupMembers: build.mutation({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/members`,
          method: 'POST',
          body: queryArg.groupMembersRequest,
        }),
        invalidatesTags: ['messaging'],
      }),
      removeConversationMember: build.mutation({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['messaging'],
      }),
      uploadChatImage: build.mutation({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/images`,
          method: 'POST',
          body: queryArg.bodyUploadChatImage,
        }),
        invalidatesTags: ['messaging'],
      }),
      deleteMessage: build.mutation({
        query: queryArg => ({
          url: `/messages/${encodeURIComponent(String(queryArg.messageId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['messaging'],
      }),
      getMyTickets: build.query({
        query: () => ({url: `/me/tickets`}),
        providesTags: ['registrations'],
      }),
      getEventTickets: build.query({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/tickets`,
        }),
        providesTags: ['registrations'],
      }),
      renameTicketHolder: build.mutation({
        query: queryArg => ({
          url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/holder`,
          method: 'PUT',
          body: queryArg.holderName,
        }),
        invalidatesTags: ['registrations'],
      }),
      transferTicket: build.mutation({
        query: queryArg => ({
          url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/transfer`,
          method: 'POST',
          body: queryArg.ticketTransfer,
        }),
        invalidatesTags: ['registrations'],
      }),
      getHome: build.query({
        query: () => ({url: `/home`}),
        providesTags: ['home', 'events'],
      }),
      getEventTags: build.query({
        query: queryArg => ({
          url: `/event-tags`,
          params: {
            period: queryArg.period,
          },
        }),
        providesTags: ['events'],
      }),
      getEvent: build.query({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
        }),
        providesTags: ['events'],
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
      getAttendeeListing: build.query({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/attendee-listing`,
        }),
        providesTags: ['connections'],
      }),
      updateAttendeeListing: build.mutation({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/attendee-listing`,
          method: 'PUT',
          body: queryArg.attendeeListingUpdate,
        }),
        invalidatesTags: ['connections', 'registrations'],
      }),
      uploadPublicImage: build.mutation({
        query: queryArg => ({
          url: `/staff/images`,
          method: 'POST',
          body: queryArg.bodyUploadPublicImage,
        }),
        invalidatesTags: ['files'],
      }),
      registerDevice: build.mutation({
        query: queryArg => ({
          url: `/devices`,
          method: 'POST',
          body: queryArg.deviceRequest,
        }),
        invalidatesTags: ['notifications'],
      }),
      getInboxSummary: build.query({
        query: () => ({url: `/notifications/unread`}),
        providesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation({
        query: () => ({url: `/notifications/read`, method: 'POST'}),
        invalidatesTags: ['notifications'],
      }),
      markNotificationRead: build.mutation({
        query: queryArg => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['notifications'],
      }),
      getPost: build.query({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ['news'],
      }),
      getProfile: build.query({
        query: queryArg => ({
          url: `/profiles/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['connections'],
      }),
      createConnection: build.mutation({
        query: queryArg => ({
          url: `/connections`,
          method: 'POST',
          body: queryArg.connectionRequest,
        }),
        invalidatesTags: ['connections'],
      }),
      getContactOverview: build.query({
        query: () => ({url: `/connections/overview`}),
        providesTags: ['connections'],
      }),
      listAttendedEvents: build.query({
        query: () => ({url: `/me/attended-events`}),
        providesTags: ['connections'],
      }),
      getConnection: build.query({
        query: queryArg => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
        }),
        providesTags: ['connections'],
      }),
      updateConnection: build.mutation({
        query: queryArg => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          method: 'PATCH',
          body: queryArg.connectionUpdate,
        }),
        invalidatesTags: ['connections'],
      }),
      deleteConnection: build.mutation({
        query: queryArg => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['connections'],
      }),
      getOrganization: build.query({
        query: () => ({url: `/organization`}),
        providesTags: ['organization'],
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
      deleteAccount: build.mutation({
        query: queryArg => ({
          url: `/me`,
          method: 'DELETE',
          params: {
            erasesMessages: queryArg.erasesMessages,
          },
        }),
        invalidatesTags: ['deletion'],
      }),
      uploadPhoto: build.mutation({
        query: queryArg => ({
          url: `/me/photo`,
          method: 'POST',
          body: queryArg.bodyUploadPhoto,
        }),
        invalidatesTags: ['accounts'],
      }),
      deletePhoto: build.mutation({
        query: () => ({url: `/me/photo`, method: 'DELETE'}),
        invalidatesTags: ['accounts'],
      }),
      updateNotificationPreference: build.mutation({
        query: queryArg => ({
          url: `/me/notification-preferences/${encodeURIComponent(String(queryArg.category))}`,
          method: 'PUT',
          body: queryArg.notificationPreference,
        }),
        invalidatesTags: ['accounts'],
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
      listBlockedUserIds: build.query({
        query: () => ({url: `/blocks/user-ids`}),
        providesTags: ['blocks'],
      }),
      blockUser: build.mutation({
        query: queryArg => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['blocks'],
      }),
      unblockUser: build.mutation({
        query: queryArg => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['blocks'],
      }),
      payRegistration: build.mutation({
        query: queryArg => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/payments`,
          method: 'POST',
          body: queryArg.cardPayment,
        }),
        invalidatesTags: ['registrations'],
      }),
      payMembership: build.mutation({
        query: queryArg => ({
          url: `/me/membership/payments`,
          method: 'POST',
          body: queryArg.duesCardPayment,
        }),
        invalidatesTags: ['memberships'],
      }),
      cancelOwnTicket: build.mutation({
        query: queryArg => ({
          url: `/tickets/${encodeURIComponent(String(queryArg.ticketId))}/cancellation`,
          method: 'POST',
        }),
        invalidatesTags: ['registrations'],
      }),
      cancelEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/cancellation`,
          method: 'POST',
          body: queryArg.eventCancellation,
        }),
        invalidatesTags: ['registrations'],
      }),
      getReceipt: build.query({
        query: queryArg => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/receipt`,
        }),
        providesTags: ['payments'],
      }),
      downloadReceipt: build.query({
        query: queryArg => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/receipt.html`,
        }),
        providesTags: ['payments'],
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
      requestLink: build.mutation({
        query: queryArg => ({
          url: `/auth/link`,
          method: 'POST',
          body: queryArg.linkRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      previewLink: build.mutation({
        query: queryArg => ({
          url: `/auth/link/preview`,
          method: 'POST',
          body: queryArg.linkPreviewRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyLink: build.mutation({
        query: queryArg => ({
          url: `/auth/link/verify`,
          method: 'POST',
          body: queryArg.challengeAnswer,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation({
        query: queryArg => ({
          url: `/auth/logout`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['auth'],
      }),
      signOutEverywhere: build.mutation({
        query: () => ({url: `/auth/logout-everywhere`, method: 'POST'}),
        invalidatesTags: ['auth'],
      }),
      sendConfirmationCode: build.mutation({
        query: () => ({url: `/me/confirmation-code`, method: 'POST'}),
        invalidatesTags: ['accounts'],
      }),
      confirmIdentity: build.mutation({
        query: queryArg => ({
          url: `/me/identity-confirmation`,
          method: 'POST',
          body: queryArg.identityProof,
        }),
        invalidatesTags: ['accounts'],
      }),
      changePassword: build.mutation({
        query: queryArg => ({
          url: `/me/password`,
          method: 'PUT',
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ['accounts'],
      }),
      sendVerificationMail: build.mutation({
        query: () => ({url: `/me/verification-mail`, method: 'POST'}),
        invalidatesTags: ['accounts'],
      }),
      requestEmailChange: build.mutation({
        query: queryArg => ({
          url: `/me/pending-email`,
          method: 'PUT',
          body: queryArg.emailChange,
        }),
        invalidatesTags: ['accounts'],
      }),
      cancelEmailChange: build.mutation({
        query: () => ({url: `/me/pending-email`, method: 'DELETE'}),
        invalidatesTags: ['accounts'],
      }),
      completeEmailChange: build.mutation({
        query: queryArg => ({
          url: `/me/pending-email/verify`,
          method: 'POST',
          body: queryArg.challengeAnswer,
        }),
        invalidatesTags: ['accounts'],
      }),
      confirmSignUp: build.mutation({
        query: () => ({url: `/me/sign-up/confirmation`, method: 'POST'}),
        invalidatesTags: ['accounts'],
      }),
      rejectSignUp: build.mutation({
        query: () => ({url: `/me/sign-up/rejection`, method: 'POST'}),
        invalidatesTags: ['accounts'],
      }),
      getDeletionPreview: build.query({
        query: () => ({url: `/me/deletion-preview`}),
        providesTags: ['deletion', 'memberships', 'registrations'],
      }),
      getCard: build.query({
        query: () => ({url: `/me/card`}),
        providesTags: ['cards'],
      }),
      resetCard: build.mutation({
        query: () => ({url: `/me/card/reset`, method: 'POST'}),
        invalidatesTags: ['cards'],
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
      createReport: build.mutation({
        query: queryArg => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.reportRequest,
        }),
        invalidatesTags: ['moderation'],
      }),
      getReportSummary: build.query({
        query: () => ({url: `/staff/reports/summary`}),
        providesTags: ['moderation'],
      }),
      resolveReport: build.mutation({
        query: queryArg => ({
          url: `/staff/reports/${encodeURIComponent(String(queryArg.reportId))}/resolution`,
          method: 'POST',
          body: queryArg.resolutionRequest,
        }),
        invalidatesTags: ['moderation'],
      }),
      suspendUser: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/suspension`,
          method: 'PUT',
        }),
        invalidatesTags: ['moderation'],
      }),
      liftSuspension: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/suspension`,
          method: 'DELETE',
        }),
        invalidatesTags: ['moderation'],
      }),
      addMember: build.mutation({
        query: queryArg => ({
          url: `/staff/members`,
          method: 'POST',
          body: queryArg.newMember,
        }),
        invalidatesTags: ['memberships'],
      }),
      getMember: build.query({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['memberships'],
      }),
      inviteMember: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/invitations`,
          method: 'POST',
        }),
        invalidatesTags: ['memberships'],
      }),
      updateMembership: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/membership`,
          method: 'PUT',
          body: queryArg.membershipUpdate,
        }),
        invalidatesTags: ['memberships'],
      }),
      endMembership: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/membership`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      recordDuesPayment: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/payments`,
          method: 'POST',
          body: queryArg.recordedDuesPayment,
        }),
        invalidatesTags: ['memberships'],
      }),
      cancelMemberInvoice: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/invoice`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      grantStaffRole: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/staff-role`,
          method: 'PUT',
        }),
        invalidatesTags: ['memberships'],
      }),
      revokeStaffRole: build.mutation({
        query: queryArg => ({
          url: `/staff/members/${encodeURIComponent(String(queryArg.userId))}/staff-role`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships'],
      }),
      issueTicket: build.mutation({
        query: queryArg => ({
          url: `/staff/tickets`,
          method: 'POST',
          body: queryArg.ticketIssuance,
        }),
        invalidatesTags: ['registrations'],
      }),
      cancelTicketsAsStaff: build.mutation({
        query: queryArg => ({
          url: `/staff/registrations/${encodeURIComponent(String(queryArg.registrationId))}/cancellation`,
          method: 'POST',
          body: queryArg.staffCancellation,
        }),
        invalidatesTags: ['registrations'],
      }),
      sendEventAnnouncement: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/announcements`,
          method: 'POST',
          body: queryArg.eventAnnouncement,
        }),
        invalidatesTags: ['registrations'],
      }),
      recordInvoicePayment: build.mutation({
        query: queryArg => ({
          url: `/staff/payments`,
          method: 'POST',
          body: queryArg.invoicePayment,
        }),
        invalidatesTags: ['payments'],
      }),
      markRefundReturned: build.mutation({
        query: queryArg => ({
          url: `/staff/refunds/${encodeURIComponent(String(queryArg.refundId))}/return`,
          method: 'POST',
        }),
        invalidatesTags: ['payments'],
      }),
      getOrganizationSettings: build.query({
        query: () => ({url: `/staff/organization`}),
        providesTags: ['organization'],
      }),
      updateOrganization: build.mutation({
        query: queryArg => ({
          url: `/staff/organization`,
          method: 'PATCH',
          body: queryArg.organizationPatch,
        }),
        invalidatesTags: ['organization'],
      }),
      getRegionalOptions: build.query({
        query: () => ({url: `/staff/regional-options`}),
        providesTags: ['organization'],
      }),
      createEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events`,
          method: 'POST',
          body: queryArg.newEvent,
        }),
        invalidatesTags: ['events'],
      }),
      getStaffEvent: build.query({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}`,
        }),
        providesTags: ['events'],
      }),
      updateEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'PUT',
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: ['events'],
      }),
      deleteEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      publishEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/publication`,
          method: 'PUT',
        }),
        invalidatesTags: ['events'],
      }),
      unpublishEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/publication`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      duplicateEvent: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/duplicates`,
          method: 'POST',
          body: queryArg.eventDuplication,
        }),
        invalidatesTags: ['events'],
      }),
      createTicketType: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/ticket-types`,
          method: 'POST',
          body: queryArg.ticketTypeInput,
        }),
        invalidatesTags: ['events'],
      }),
      updateTicketType: build.mutation({
        query: queryArg => ({
          url: `/staff/ticket-types/${encodeURIComponent(String(queryArg.ticketTypeId))}`,
          method: 'PUT',
          body: queryArg.ticketTypeInput,
        }),
        invalidatesTags: ['events'],
      }),
      deleteTicketType: build.mutation({
        query: queryArg => ({
          url: `/staff/ticket-types/${encodeURIComponent(String(queryArg.ticketTypeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      createAgendaSession: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/sessions`,
          method: 'POST',
          body: queryArg.sessionInput,
        }),
        invalidatesTags: ['events'],
      }),
      updateAgendaSession: build.mutation({
        query: queryArg => ({
          url: `/staff/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: 'PUT',
          body: queryArg.sessionInput,
        }),
        invalidatesTags: ['events'],
      }),
      deleteAgendaSession: build.mutation({
        query: queryArg => ({
          url: `/staff/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      createSpeaker: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/speakers`,
          method: 'POST',
          body: queryArg.speakerInput,
        }),
        invalidatesTags: ['events'],
      }),
      getStaffSpeaker: build.query({
        query: queryArg => ({
          url: `/staff/speakers/${encodeURIComponent(String(queryArg.speakerId))}`,
        }),
        providesTags: ['events'],
      }),
      updateSpeaker: build.mutation({
        query: queryArg => ({
          url: `/staff/speakers/${encodeURIComponent(String(queryArg.speakerId))}`,
          method: 'PUT',
          body: queryArg.speakerInput,
        }),
        invalidatesTags: ['events'],
      }),
      deleteSpeaker: build.mutation({
        query: queryArg => ({
          url: `/staff/speakers/${encodeURIComponent(String(queryArg.speakerId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      uploadPresentation: build.mutation({
        query: queryArg => ({
          url: `/staff/sessions/${encodeURIComponent(String(queryArg.sessionId))}/presentations`,
          method: 'POST',
          body: queryArg.bodyUploadPresentation,
        }),
        invalidatesTags: ['events'],
      }),
      deletePresentation: build.mutation({
        query: queryArg => ({
          url: `/staff/presentations/${encodeURIComponent(String(queryArg.presentationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['events'],
      }),
      createPost: build.mutation({
        query: queryArg => ({
          url: `/staff/posts`,
          method: 'POST',
          body: queryArg.newPost,
        }),
        invalidatesTags: ['news'],
      }),
      getStaffPost: build.query({
        query: queryArg => ({
          url: `/staff/posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ['news'],
      }),
      updatePost: build.mutation({
        query: queryArg => ({
          url: `/staff/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'PUT',
          body: queryArg.postInput,
        }),
        invalidatesTags: ['news'],
      }),
      deletePost: build.mutation({
        query: queryArg => ({
          url: `/staff/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['news'],
      }),
      createMemberImport: build.mutation({
        query: queryArg => ({
          url: `/staff/member-imports`,
          method: 'POST',
          body: queryArg.importForm,
        }),
        invalidatesTags: ['memberships'],
      }),
      createAgendaImport: build.mutation({
        query: queryArg => ({
          url: `/staff/events/${encodeURIComponent(String(queryArg.eventId))}/agenda-imports`,
          method: 'POST',
          body: queryArg.importForm,
        }),
        invalidatesTags: ['events'],
      }),
      getDashboard: build.query({
        query: () => ({url: `/staff/dashboard`}),
        providesTags: ['dashboard'],
      }),
      dismissSetupChecklist: build.mutation({
        query: () => ({url: `/staff/setup-checklist`, method: 'DELETE'}),
        invalidatesTags: ['dashboard'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as enhancedApi};
export const {
  useGetHealthQuery,
  useCheckInTicketMutation,
  useSynchronizeScansMutation,
  useUndoCheckinMutation,
  useDescribeSocketQuery,
  useGetRegistrationOptionsQuery,
  useCreateRegistrationMutation,
  useGetRegistrationQuery,
  useCancelHoldMutation,
  useRequestTicketInvoiceMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useOpenConversationMutation,
  useGetUnreadSummaryQuery,
  useMarkAllConversationsReadMutation,
  useGetConversationQuery,
  useRenameGroupMutation,
  useSetConversationMutedMutation,
  useAddGroupMembersMutation,
  useRemoveConversationMemberMutation,
  useUploadChatImageMutation,
  useDeleteMessageMutation,
  useGetMyTicketsQuery,
  useGetEventTicketsQuery,
  useRenameTicketHolderMutation,
  useTransferTicketMutation,
  useGetHomeQuery,
  useGetEventTagsQuery,
  useGetEventQuery,
  useGetAgendaQuery,
  useGetStarredSessionsQuery,
  useStarSessionMutation,
  useUnstarSessionMutation,
  useGetAttendeeListingQuery,
  useUpdateAttendeeListingMutation,
  useUploadPublicImageMutation,
  useRegisterDeviceMutation,
  useGetInboxSummaryQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetPostQuery,
  useGetProfileQuery,
  useCreateConnectionMutation,
  useGetContactOverviewQuery,
  useListAttendedEventsQuery,
  useGetConnectionQuery,
  useUpdateConnectionMutation,
  useDeleteConnectionMutation,
  useGetOrganizationQuery,
  useGetAccountQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useUploadPhotoMutation,
  useDeletePhotoMutation,
  useUpdateNotificationPreferenceMutation,
  useGetMembershipQuery,
  useListTiersQuery,
  useStartFreeTermMutation,
  useRequestDuesInvoiceMutation,
  useCancelOwnDuesInvoiceMutation,
  useListBlockedUserIdsQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  usePayRegistrationMutation,
  usePayMembershipMutation,
  useCancelOwnTicketMutation,
  useCancelEventMutation,
  useGetReceiptQuery,
  useDownloadReceiptQuery,
  useSignUpMutation,
  useSignInMutation,
  useRequestLinkMutation,
  usePreviewLinkMutation,
  useVerifyLinkMutation,
  useSignOutMutation,
  useSignOutEverywhereMutation,
  useSendConfirmationCodeMutation,
  useConfirmIdentityMutation,
  useChangePasswordMutation,
  useSendVerificationMailMutation,
  useRequestEmailChangeMutation,
  useCancelEmailChangeMutation,
  useCompleteEmailChangeMutation,
  useConfirmSignUpMutation,
  useRejectSignUpMutation,
  useGetDeletionPreviewQuery,
  useGetCardQuery,
  useResetCardMutation,
  useListStaffTiersQuery,
  useCreateTierMutation,
  useUpdateTierMutation,
  useDeleteTierMutation,
  useCreateReportMutation,
  useGetReportSummaryQuery,
  useResolveReportMutation,
  useSuspendUserMutation,
  useLiftSuspensionMutation,
  useAddMemberMutation,
  useGetMemberQuery,
  useInviteMemberMutation,
  useUpdateMembershipMutation,
  useEndMembershipMutation,
  useRecordDuesPaymentMutation,
  useCancelMemberInvoiceMutation,
  useGrantStaffRoleMutation,
  useRevokeStaffRoleMutation,
  useIssueTicketMutation,
  useCancelTicketsAsStaffMutation,
  useSendEventAnnouncementMutation,
  useRecordInvoicePaymentMutation,
  useMarkRefundReturnedMutation,
  useGetOrganizationSettingsQuery,
  useUpdateOrganizationMutation,
  useGetRegionalOptionsQuery,
  useCreateEventMutation,
  useGetStaffEventQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  usePublishEventMutation,
  useUnpublishEventMutation,
  useDuplicateEventMutation,
  useCreateTicketTypeMutation,
  useUpdateTicketTypeMutation,
  useDeleteTicketTypeMutation,
  useCreateAgendaSessionMutation,
  useUpdateAgendaSessionMutation,
  useDeleteAgendaSessionMutation,
  useCreateSpeakerMutation,
  useGetStaffSpeakerQuery,
  useUpdateSpeakerMutation,
  useDeleteSpeakerMutation,
  useUploadPresentationMutation,
  useDeletePresentationMutation,
  useCreatePostMutation,
  useGetStaffPostQuery,
  useUpdatePostMutation,
  useDeletePostMutation,
  useCreateMemberImportMutation,
  useCreateAgendaImportMutation,
  useGetDashboardQuery,
  useDismissSetupChecklistMutation,
} = injectedRtkApi;
