// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Health */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/checkin': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Check In Ticket */
    post: operations['checkInTicket'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/checkin/batch': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Synchronize Scans */
    post: operations['synchronizeScans'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/checkin/tickets/{ticket_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Undo Checkin */
    delete: operations['undoCheckin'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/checkin/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Checkin Events */
    get: operations['listCheckinEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/checkin/events/{event_id}/tickets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Changed Tickets */
    get: operations['listChangedTickets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/checkin/events/{event_id}/conflicts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Checkin Conflicts */
    get: operations['listCheckinConflicts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ws': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Describe Socket
     * @description Upgrade to a WebSocket, which then carries the frames of `SocketProtocol` as JSON text.
     */
    get: operations['describeSocket'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{event_id}/registration-options': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Registration Options */
    get: operations['getRegistrationOptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/registrations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Registration */
    post: operations['createRegistration'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/registrations/{registration_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Registration */
    get: operations['getRegistration'];
    put?: never;
    post?: never;
    /** Cancel Hold */
    delete: operations['cancelHold'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/registrations/{registration_id}/invoice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Ticket Invoice */
    post: operations['requestTicketInvoice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ticket-types/{ticket_type_id}/waitlist': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Join Waitlist */
    put: operations['joinWaitlist'];
    post?: never;
    /** Leave Waitlist */
    delete: operations['leaveWaitlist'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Conversations */
    get: operations['listConversations'];
    put?: never;
    /**
     * Open Conversation
     * @description Create a group, join an event room, or get or create a direct conversation.
     */
    post: operations['openConversation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/unread': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Unread Summary */
    get: operations['getUnreadSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark All Conversations Read */
    post: operations['markAllConversationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Conversation */
    get: operations['getConversation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/name': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Rename Group */
    put: operations['renameGroup'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/mute': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set Conversation Muted */
    put: operations['setConversationMuted'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add Group Members */
    post: operations['addGroupMembers'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/members/{user_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /**
     * Remove Conversation Member
     * @description Remove a group member. With the caller's own id, leave a group or an event room.
     */
    delete: operations['removeConversationMember'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Messages */
    get: operations['listMessages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/message-changes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Message Changes */
    get: operations['listMessageChanges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/images': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload Chat Image */
    post: operations['uploadChatImage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/messages/{message_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Message */
    delete: operations['deleteMessage'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/tickets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get My Tickets */
    get: operations['getMyTickets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/tickets/past-events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Past Ticket Events */
    get: operations['listPastTicketEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{event_id}/tickets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Event Tickets */
    get: operations['getEventTickets'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tickets/{ticket_id}/holder': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Rename Ticket Holder */
    put: operations['renameTicketHolder'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tickets/{ticket_id}/transfer': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Transfer Ticket */
    post: operations['transferTicket'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/home': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Home */
    get: operations['getHome'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Events */
    get: operations['listEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/event-tags': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Event Tags */
    get: operations['getEventTags'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{event_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Event */
    get: operations['getEvent'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{event_id}/agenda': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Agenda */
    get: operations['getAgenda'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/starred-sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Starred Sessions */
    get: operations['getStarredSessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/starred-sessions/{session_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Star Session */
    put: operations['starSession'];
    post?: never;
    /** Unstar Session */
    delete: operations['unstarSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/directory': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search Directory */
    get: operations['searchDirectory'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{event_id}/attendees': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Fellow Attendees */
    get: operations['listFellowAttendees'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{event_id}/attendee-listing': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Attendee Listing */
    get: operations['getAttendeeListing'];
    /** Update Attendee Listing */
    put: operations['updateAttendeeListing'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/images': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload Public Image */
    post: operations['uploadPublicImage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Register Device */
    post: operations['registerDevice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Notifications */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/unread': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Inbox Summary */
    get: operations['getInboxSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark All Notifications Read */
    post: operations['markAllNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{notification_id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Notification Read */
    post: operations['markNotificationRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/posts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Posts */
    get: operations['listPosts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/posts/{post_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Post */
    get: operations['getPost'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles/{user_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Profile */
    get: operations['getProfile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Connections */
    get: operations['listConnections'];
    put?: never;
    /**
     * Create Connection
     * @description Responds with 201 for a new connection, and with 200 for an existing one.
     */
    post: operations['createConnection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/overview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Contact Overview */
    get: operations['getContactOverview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/attended-events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Attended Events */
    get: operations['listAttendedEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/connections/{connection_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Connection */
    get: operations['getConnection'];
    put?: never;
    post?: never;
    /** Delete Connection */
    delete: operations['deleteConnection'];
    options?: never;
    head?: never;
    /** Update Connection */
    patch: operations['updateConnection'];
    trace?: never;
  };
  '/organization': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Organization */
    get: operations['getOrganization'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Account */
    get: operations['getAccount'];
    /** Update Profile */
    put: operations['updateProfile'];
    post?: never;
    /**
     * Delete Account
     * @description Respond with the account as it was before the deletion.
     */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload Photo */
    post: operations['uploadPhoto'];
    /** Delete Photo */
    delete: operations['deletePhoto'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/notification-preferences/{category}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Notification Preference */
    put: operations['updateNotificationPreference'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/membership': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Get Membership
     * @description A non-member receives a null `status`, which the app caches like any other response.
     */
    get: operations['getMembership'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tiers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Tiers
     * @description Return every tier that is for sale, cheapest first.
     */
    get: operations['listTiers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/membership/free-terms': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Start Free Term */
    post: operations['startFreeTerm'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/membership/invoice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Request Dues Invoice */
    post: operations['requestDuesInvoice'];
    /** Cancel Own Dues Invoice */
    delete: operations['cancelOwnDuesInvoice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Blocked Users */
    get: operations['listBlockedUsers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks/user-ids': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Blocked User Ids */
    get: operations['listBlockedUserIds'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks/{user_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Block User */
    put: operations['blockUser'];
    post?: never;
    /** Unblock User */
    delete: operations['unblockUser'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/registrations/{registration_id}/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Pay Registration */
    post: operations['payRegistration'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/membership/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Pay Membership */
    post: operations['payMembership'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tickets/{ticket_id}/cancellation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Own Ticket */
    post: operations['cancelOwnTicket'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/cancellation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Event */
    post: operations['cancelEvent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{payment_id}/receipt': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Receipt */
    get: operations['getReceipt'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/payments/{payment_id}/receipt.html': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download Receipt */
    get: operations['downloadReceipt'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Up */
    post: operations['signUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign In */
    post: operations['signIn'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Request Link
     * @description Mail a link and code. No account is read, so the response cannot reveal one.
     */
    post: operations['requestLink'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/link/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Preview Link
     * @description Describe a link without consuming it, so that the app can ask before switching accounts.
     */
    post: operations['previewLink'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/link/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify Link */
    post: operations['verifyLink'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign Out
     * @description Revoke `sessionId`, or else the bearer token's session.
     *
     *     The id is random and permits nothing else. A device that signs out offline can therefore delete
     *     its token at once, and send the id later.
     */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout-everywhere': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign Out Everywhere */
    post: operations['signOutEverywhere'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/confirmation-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Confirmation Code */
    post: operations['sendConfirmationCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/identity-confirmation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Confirm Identity
     * @description Check `body`. The app does so before `DELETE /me`, in case the phone was left unlocked.
     */
    post: operations['confirmIdentity'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Change Password */
    put: operations['changePassword'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/verification-mail': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Verification Mail */
    post: operations['sendVerificationMail'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/pending-email': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Request Email Change */
    put: operations['requestEmailChange'];
    post?: never;
    /** Cancel Email Change */
    delete: operations['cancelEmailChange'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/pending-email/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Complete Email Change
     * @description This needs the bearer token, so a mistyped address gives its recipient no access.
     */
    post: operations['completeEmailChange'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/sign-up/confirmation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Confirm Sign Up */
    post: operations['confirmSignUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/sign-up/rejection': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reject Sign Up */
    post: operations['rejectSignUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/deletion-preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Deletion Preview */
    get: operations['getDeletionPreview'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/card': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Card */
    get: operations['getCard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/card/reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reset Card */
    post: operations['resetCard'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/tiers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * List Staff Tiers
     * @description Return every tier, including those that are not for sale.
     */
    get: operations['listStaffTiers'];
    put?: never;
    /** Create Tier */
    post: operations['createTier'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/tiers/{tier_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Tier */
    put: operations['updateTier'];
    post?: never;
    /** Delete Tier */
    delete: operations['deleteTier'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Report */
    post: operations['createReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Reports */
    get: operations['listReports'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reports/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Report Summary */
    get: operations['getReportSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reports/{report_id}/resolution': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Resolve Report
     * @description A suspension also removes the reported message.
     */
    post: operations['resolveReport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}/suspension': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Suspend User */
    put: operations['suspendUser'];
    post?: never;
    /** Lift Suspension */
    delete: operations['liftSuspension'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Members */
    get: operations['listMembers'];
    put?: never;
    /** Add Member */
    post: operations['addMember'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Member */
    get: operations['getMember'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}/invitations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Invite Member */
    post: operations['inviteMember'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}/membership': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Membership */
    put: operations['updateMembership'];
    post?: never;
    /** End Membership */
    delete: operations['endMembership'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record Dues Payment */
    post: operations['recordDuesPayment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}/invoice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Cancel Member Invoice */
    delete: operations['cancelMemberInvoice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/members/{user_id}/staff-role': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Grant Staff Role */
    put: operations['grantStaffRole'];
    post?: never;
    /** Revoke Staff Role */
    delete: operations['revokeStaffRole'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/audit-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Audit Entries */
    get: operations['listAuditEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/attendees': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Staff Attendees */
    get: operations['listStaffAttendees'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/tickets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Issue Ticket */
    post: operations['issueTicket'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/registrations/{registration_id}/cancellation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancel Tickets As Staff */
    post: operations['cancelTicketsAsStaff'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/announcements': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send Event Announcement */
    post: operations['sendEventAnnouncement'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/invoices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Open Invoices */
    get: operations['listOpenInvoices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/ledger': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Ledger Entries */
    get: operations['listLedgerEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/payments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Record Invoice Payment */
    post: operations['recordInvoicePayment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/refunds/{refund_id}/return': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark Refund Returned */
    post: operations['markRefundReturned'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/organization': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Organization Settings */
    get: operations['getOrganizationSettings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Update Organization */
    patch: operations['updateOrganization'];
    trace?: never;
  };
  '/staff/regional-options': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Regional Options */
    get: operations['getRegionalOptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Staff Events */
    get: operations['listStaffEvents'];
    put?: never;
    /** Create Event */
    post: operations['createEvent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Staff Event */
    get: operations['getStaffEvent'];
    /** Update Event */
    put: operations['updateEvent'];
    post?: never;
    /** Delete Event */
    delete: operations['deleteEvent'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/publication': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Publish Event */
    put: operations['publishEvent'];
    post?: never;
    /** Unpublish Event */
    delete: operations['unpublishEvent'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/duplicates': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Duplicate Event */
    post: operations['duplicateEvent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/ticket-types': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Ticket Type */
    post: operations['createTicketType'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/ticket-types/{ticket_type_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Ticket Type */
    put: operations['updateTicketType'];
    post?: never;
    /** Delete Ticket Type */
    delete: operations['deleteTicketType'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Agenda Session */
    post: operations['createAgendaSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/sessions/{session_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Update Agenda Session */
    put: operations['updateAgendaSession'];
    post?: never;
    /** Delete Agenda Session */
    delete: operations['deleteAgendaSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/speakers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Speaker */
    post: operations['createSpeaker'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/speakers/{speaker_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Staff Speaker */
    get: operations['getStaffSpeaker'];
    /** Update Speaker */
    put: operations['updateSpeaker'];
    post?: never;
    /** Delete Speaker */
    delete: operations['deleteSpeaker'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/sessions/{session_id}/presentations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Upload Presentation */
    post: operations['uploadPresentation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/presentations/{presentation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete Presentation */
    delete: operations['deletePresentation'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/posts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List Staff Posts */
    get: operations['listStaffPosts'];
    put?: never;
    /** Create Post */
    post: operations['createPost'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/posts/{post_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Staff Post */
    get: operations['getStaffPost'];
    /** Update Post */
    put: operations['updatePost'];
    post?: never;
    /** Delete Post */
    delete: operations['deletePost'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/member-imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Member Import */
    post: operations['createMemberImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/events/{event_id}/agenda-imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create Agenda Import */
    post: operations['createAgendaImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/dashboard': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get Dashboard */
    get: operations['getDashboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/setup-checklist': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Dismiss Setup Checklist */
    delete: operations['dismissSetupChecklist'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /**
     * AccessChangedFrame
     * @description The user's role, tickets or blocks changed.
     */
    AccessChangedFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'access:changed';
    };
    /**
     * Account
     * @description The signed-in user.
     */
    Account: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Email */
      email: string;
      /** Isemailverified */
      isEmailVerified: boolean;
      /** Pendingemail */
      pendingEmail: string | null;
      /** Haspassword */
      hasPassword: boolean;
      /** Hasacceptedterms */
      hasAcceptedTerms: boolean;
      /** Needsprofilesetup */
      needsProfileSetup: boolean;
      /**
       * Needssignupreview
       * @description Ask the user whether they signed up, first.
       */
      needsSignUpReview: boolean;
      /** Bio */
      bio: string | null;
      /** Phone */
      phone: string | null;
      /** Interests */
      interests: string[];
      /** Directoryvisible */
      directoryVisible: boolean;
      /** Sharescontactdetails */
      sharesContactDetails: boolean;
      /** Mutedcategories */
      mutedCategories: components['schemas']['NotificationCategory'][];
      role: components['schemas']['Role'];
      /** Ismember */
      isMember: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
      /**
       * Isidentityconfirmed
       * @description An `IdentityProof` may currently be empty.
       */
      isIdentityConfirmed: boolean;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * Agenda
     * @description The complete program of an event: sessions by start time, and speakers by name.
     */
    Agenda: {
      event: components['schemas']['EventSummary'];
      /** Sessions */
      sessions: components['schemas']['AgendaSessionDetail'][];
      /** Speakers */
      speakers: components['schemas']['SpeakerDetail'][];
    };
    /** AgendaSessionDetail */
    AgendaSessionDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Room */
      room: string;
      /** Description */
      description: string;
      /** Speakerids */
      speakerIds: string[];
      /** Presentations */
      presentations: components['schemas']['PresentationDetail'][];
    };
    /** AnnounceTypingFrame */
    AnnounceTypingFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'typing';
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
    };
    /** AttendeeDetails */
    AttendeeDetails: {
      /** Name */
      name: string;
      /** Email */
      email?: string | null;
    };
    /**
     * AttendeeListing
     * @description The viewer's opt-in, and the numbers of other listed attendees and contacts among them.
     */
    AttendeeListing: {
      /** Islisted */
      isListed: boolean;
      /** Attendeecount */
      attendeeCount: number;
      /** Contactcount */
      contactCount: number;
    };
    /** AttendeeListingUpdate */
    AttendeeListingUpdate: {
      /** Islisted */
      isListed: boolean;
    };
    /**
     * AuditCategory
     * @enum {string}
     */
    AuditCategory: 'money' | 'membership' | 'role' | 'moderation' | 'event';
    /** AuditEntryDetail */
    AuditEntryDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      category: components['schemas']['AuditCategory'];
      /** Summary */
      summary: string;
      /** Actorname */
      actorName: string | null;
      /** Subjectname */
      subjectName: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** AuthFrame */
    AuthFrame: {
      /**
       * Type
       * @constant
       */
      type: 'auth';
      /** Token */
      token: string;
    };
    /**
     * AuthSuccessFrame
     * @description Every later change arrives as a frame. The client fetches earlier ones over HTTP.
     */
    AuthSuccessFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'auth:success';
    };
    /** BenefitDetail */
    BenefitDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Tier */
      tier: string;
      /** Title */
      title: string;
      /** Description */
      description: string;
      icon: components['schemas']['BenefitIcon'];
    };
    /**
     * BenefitIcon
     * @enum {string}
     */
    BenefitIcon:
      | 'star'
      | 'ticket'
      | 'discount'
      | 'building'
      | 'people'
      | 'education'
      | 'publication'
      | 'career';
    /** BenefitInput */
    BenefitInput: {
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description: string;
      /** @default star */
      icon: components['schemas']['BenefitIcon'];
    };
    /** Body_uploadChatImage */
    Body_uploadChatImage: {
      /** File */
      file: string;
    };
    /** Body_uploadPhoto */
    Body_uploadPhoto: {
      /** File */
      file: string;
    };
    /** Body_uploadPresentation */
    Body_uploadPresentation: {
      /** File */
      file: string;
      /** Title */
      title: string;
    };
    /** Body_uploadPublicImage */
    Body_uploadPublicImage: {
      /** File */
      file: string;
    };
    /** BusinessCard */
    BusinessCard: {
      /** Cardtoken */
      cardToken: string;
      /** Url */
      url: string;
    };
    /** CancelledSeat */
    CancelledSeat: {
      /**
       * Ticketid
       * Format: uuid
       */
      ticketId: string;
      /** Eventtitle */
      eventTitle: string;
      /** Paidcents */
      paidCents: number;
      /** Currency */
      currency: string;
      /** Isrefunded */
      isRefunded: boolean;
    };
    /** CardPayment */
    CardPayment: {
      /** Paymenttoken */
      paymentToken: string;
    };
    /**
     * ChallengeAnswer
     * @description Either the `token` of a mailed link, or `email` with the mail's `verificationCode`.
     */
    ChallengeAnswer: {
      /** Token */
      token?: string | null;
      /** Email */
      email?: string | null;
      /** Verificationcode */
      verificationCode?: string | null;
    };
    /**
     * ChallengePurpose
     * @enum {string}
     */
    ChallengePurpose:
      | 'sign_in'
      | 'password_reset'
      | 'verification'
      | 'invitation'
      | 'email_change'
      | 'identity_confirmation';
    /** ChatImage */
    ChatImage: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
    };
    /** ChatMessage */
    ChatMessage: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Senderid
       * Format: uuid
       */
      senderId: string;
      sender: components['schemas']['PersonSummary'];
      /** Clientmessageid */
      clientMessageId: string;
      /** Sequencenumber */
      sequenceNumber: number;
      /** Updatedsequencenumber */
      updatedSequenceNumber: number;
      /** Body */
      body: string;
      image: components['schemas']['ChatImage'] | null;
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /** Deleted */
      deleted: boolean;
      /** Imageurl */
      readonly imageUrl: string | null;
    };
    /** CheckinConflict */
    CheckinConflict: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Ticketcode */
      ticketCode: string;
      /** Attendeename */
      attendeeName: string | null;
      reason: components['schemas']['RejectionReason'] | null;
      /**
       * Scannedat
       * Format: date-time
       */
      scannedAt: string;
      /** Staffname */
      staffName: string;
      /** Checkedinat */
      checkedInAt: string | null;
      /** Firststaffname */
      firstStaffName: string | null;
      /** Timezone */
      timezone: string;
    };
    /** CheckinRequest */
    CheckinRequest: {
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Ticketcode */
      ticketCode: string;
      /** Scanid */
      scanId?: string | null;
    };
    /** CheckinResponse */
    CheckinResponse: {
      result: components['schemas']['ScanResult'];
      /** Attendeename */
      attendeeName: string | null;
      /** Checkedinat */
      checkedInAt: string | null;
      reason: components['schemas']['RejectionReason'] | null;
      /** Othereventtitle */
      otherEventTitle: string | null;
      ticket: components['schemas']['CheckinTicket'] | null;
    };
    /** CheckinTicket */
    CheckinTicket: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Revision */
      revision: number;
      /** Ticketcode */
      ticketCode: string;
      status: components['schemas']['TicketStatus'];
      /** Checkedinat */
      checkedInAt: string | null;
      /** Holdername */
      holderName: string;
      /** Holderemail */
      holderEmail: string | null;
      /** Tickettypename */
      ticketTypeName: string;
      /** Seatnumber */
      seatNumber: number;
      /** Seatcount */
      seatCount: number;
    };
    /** ConnectionDetail */
    ConnectionDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Ownerid
       * Format: uuid
       */
      ownerId: string;
      /**
       * Contactuserid
       * Format: uuid
       */
      contactUserId: string;
      contact: components['schemas']['Contact'];
      /** Notes */
      notes: string;
      /** Tags */
      tags: string[];
      /** Metateventid */
      metAtEventId: string | null;
      metAtEvent: components['schemas']['EventSummary'] | null;
      /** Followupat */
      followUpAt: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** ConnectionRequest */
    ConnectionRequest: {
      /** Cardtoken */
      cardToken?: string | null;
      /** Contactuserid */
      contactUserId?: string | null;
      /** Scannedat */
      scannedAt?: string | null;
    };
    /**
     * ConnectionUpdate
     * @description An omitted field keeps its value.
     */
    ConnectionUpdate: {
      /**
       * Notes
       * @default
       */
      notes: string;
      /** Tags */
      tags?: string[];
      /** Metateventid */
      metAtEventId?: string | null;
      /** Followupat */
      followUpAt?: string | null;
    };
    /**
     * Contact
     * @description `email` and `phone` are null unless the viewer may see them.
     */
    Contact: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Interests */
      interests: string[];
      /** Bio */
      bio: string | null;
      /** Email */
      email: string | null;
      /** Phone */
      phone: string | null;
      /** Isdeleted */
      isDeleted: boolean;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * ContactOverview
     * @description The totals and filter values of a whole contact list.
     */
    ContactOverview: {
      /** Contactcount */
      contactCount: number;
      /** Tags */
      tags: string[];
      /** Events */
      events: components['schemas']['EventSummary'][];
      /** Followups */
      followUps: components['schemas']['ConnectionDetail'][];
    };
    /** ConversationDetail */
    ConversationDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Ismuted */
      isMuted: boolean;
      /** Unreadcount */
      unreadCount: number;
      /** Lastsequencenumber */
      lastSequenceNumber: number;
      /** Lastreadsequencenumber */
      lastReadSequenceNumber: number;
      type: components['schemas']['ConversationType'];
      /**
       * Name
       * @description The name of a group, or the title of a room's event.
       */
      name: string | null;
      /** Eventid */
      eventId: string | null;
      /**
       * Memberids
       * @description An event room lists only the caller.
       */
      memberIds: string[];
      peer: components['schemas']['Peer'] | null;
      lastMessage: components['schemas']['MessagePreview'] | null;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
      /** Ownerid */
      ownerId: string | null;
      /** Membercount */
      memberCount: number;
      /**
       * Members
       * @description Empty unless the conversation is a group.
       */
      members: components['schemas']['PersonSummary'][];
      peerReadMarker: components['schemas']['ReadMarker'] | null;
      sendRestriction: components['schemas']['SendRestriction'] | null;
    };
    /**
     * ConversationRequest
     * @description `direct` takes one member id, `group` takes a name too, and `event_room` takes `event_id`.
     */
    ConversationRequest: {
      type: components['schemas']['ConversationType'];
      /** Memberids */
      memberIds?: string[];
      /** Name */
      name?: string | null;
      /** Eventid */
      eventId?: string | null;
    };
    /** ConversationSummary */
    ConversationSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Ismuted */
      isMuted: boolean;
      /** Unreadcount */
      unreadCount: number;
      /** Lastsequencenumber */
      lastSequenceNumber: number;
      /** Lastreadsequencenumber */
      lastReadSequenceNumber: number;
      type: components['schemas']['ConversationType'];
      /**
       * Name
       * @description The name of a group, or the title of a room's event.
       */
      name: string | null;
      /** Eventid */
      eventId: string | null;
      /**
       * Memberids
       * @description An event room lists only the caller.
       */
      memberIds: string[];
      peer: components['schemas']['Peer'] | null;
      lastMessage: components['schemas']['MessagePreview'] | null;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
    };
    /**
     * ConversationType
     * @enum {string}
     */
    ConversationType: 'direct' | 'group' | 'event_room';
    /**
     * ConversationsChangedFrame
     * @description The user's conversations changed in name, members or settings.
     */
    ConversationsChangedFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'conversations:changed';
    };
    /** CurrencyAmount */
    CurrencyAmount: {
      /** Currency */
      currency: string;
      /** Amountcents */
      amountCents: number;
    };
    /**
     * CurrencyRevenue
     * @description Payments less refunds in one currency.
     */
    CurrencyRevenue: {
      /** Currency */
      currency: string;
      /** Duescents */
      duesCents: number;
      /** Ticketcents */
      ticketCents: number;
      /** Monthlycents */
      monthlyCents: components['schemas']['MonthlyValue'][];
    };
    /** Dashboard */
    Dashboard: {
      members: components['schemas']['MemberStatistics'];
      /** Revenue */
      revenue: components['schemas']['CurrencyRevenue'][];
      /** Events */
      events: components['schemas']['EventSales'][];
      /** Remainingsetupsteps */
      remainingSetupSteps: components['schemas']['SetupStep'][];
    };
    /**
     * DateOrder
     * @enum {string}
     */
    DateOrder: 'day_first' | 'month_first';
    /** DeletedMessageFrame */
    DeletedMessageFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'message:deleted';
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      message: components['schemas']['ChatMessage'];
    };
    /**
     * DeletionPreview
     * @description What `DELETE /me` would end now.
     */
    DeletionPreview: {
      /** Membershiptier */
      membershipTier: string | null;
      /** Cancelledseats */
      cancelledSeats: components['schemas']['CancelledSeat'][];
      /** Waitlistentrycount */
      waitlistEntryCount: number;
      /**
       * Refusalmessage
       * @description Why the account cannot be deleted yet.
       */
      refusalMessage: string | null;
    };
    /** DeviceRequest */
    DeviceRequest: {
      /** Token */
      token: string;
      /**
       * Platform
       * @example ios
       * @example android
       */
      platform: string;
    };
    /** DirectoryEntry */
    DirectoryEntry: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Interests */
      interests: string[];
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /** DuesCardPayment */
    DuesCardPayment: {
      /** Paymenttoken */
      paymentToken: string;
      /** Tierid */
      tierId?: string | null;
      /**
       * Expectedamountcents
       * @description The amount that the payer saw. If it changed, the request fails.
       */
      expectedAmountCents?: number | null;
    };
    /** DuesInvoice */
    DuesInvoice: {
      /**
       * Tierid
       * Format: uuid
       */
      tierId: string;
      /** Tier */
      tier: string;
      /** Reference */
      reference: string;
      /** Amountcents */
      amountCents: number;
      /** Currency */
      currency: string;
      /**
       * Invoicedat
       * Format: date-time
       */
      invoicedAt: string;
      /** Instructions */
      instructions: string | null;
    };
    /** EmailChange */
    EmailChange: {
      /** Currentpassword */
      currentPassword?: string | null;
      /** Verificationcode */
      verificationCode?: string | null;
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /**
     * ErrorFrame
     * @description `status` is the failure's HTTP status code. The ids are those of the failed frame.
     */
    ErrorFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'error';
      /** Status */
      status: number;
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Conversationid */
      conversationId: string | null;
      /** Clientmessageid */
      clientMessageId: string | null;
    };
    /** ErrorResponse */
    ErrorResponse: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Fielderrors */
      fieldErrors: {
        [key: string]: string;
      } | null;
    };
    /** EventAnnouncement */
    EventAnnouncement: {
      /** Title */
      title: string;
      /** Body */
      body: string;
    };
    /** EventCancellation */
    EventCancellation: {
      /** Reason */
      reason?: string | null;
    };
    /** EventDetail */
    EventDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Description */
      description: string;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Published */
      published: boolean;
      /** Tags */
      tags: string[];
      /** Matchingtags */
      matchingTags: string[];
      viewerState: components['schemas']['ViewerState'] | null;
      /** Tickettypes */
      ticketTypes: components['schemas']['TicketTypeAvailability'][];
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
      /** Isrecommended */
      readonly isRecommended: boolean;
    };
    /** EventDuplication */
    EventDuplication: {
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
    };
    /**
     * EventListItem
     * @description `offers` are the ticket types whose sale period is open.
     */
    EventListItem: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Description */
      description: string;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Published */
      published: boolean;
      /** Tags */
      tags: string[];
      /** Matchingtags */
      matchingTags: string[];
      viewerState: components['schemas']['ViewerState'] | null;
      /** Offers */
      offers: components['schemas']['TicketOffer'][];
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
      /** Isrecommended */
      readonly isRecommended: boolean;
    };
    /**
     * EventPeriod
     * @enum {string}
     */
    EventPeriod: 'upcoming' | 'past';
    /** EventSales */
    EventSales: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Soldcount */
      soldCount: number;
      /** Capacity */
      capacity: number;
      /** Ticketcount */
      ticketCount: number;
      /** Checkedincount */
      checkedInCount: number;
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /**
     * EventSummary
     * @description An event as tickets, contacts and other domains embed it.
     */
    EventSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /** EventTags */
    EventTags: {
      /** Tags */
      tags: string[];
    };
    /** EventTickets */
    EventTickets: {
      event: components['schemas']['EventSummary'];
      /** Tickets */
      tickets: components['schemas']['TicketDetail'][];
      /** Paymentids */
      paymentIds: {
        [key: string]: string;
      };
    };
    /** EventUpdate */
    EventUpdate: {
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /**
       * Venueaddress
       * @default
       */
      venueAddress: string;
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /** Tags */
      tags?: string[];
      /** Coverimageid */
      coverImageId?: string | null;
      /**
       * Allowsinvoice
       * @default false
       */
      allowsInvoice: boolean;
      /** Changedeadline */
      changeDeadline?: string | null;
      /** Refunddeadline */
      refundDeadline?: string | null;
      /**
       * Shiftsagenda
       * @description Move the sessions along with `startsAt`.
       * @default false
       */
      shiftsAgenda: boolean;
    };
    /** FieldMapping */
    FieldMapping: {
      /** Name */
      name: string;
      /** Label */
      label: string;
      /** Isrequired */
      isRequired: boolean;
      /** Columnname */
      columnName: string | null;
    };
    /** GroupMembersRequest */
    GroupMembersRequest: {
      /** Memberids */
      memberIds: string[];
    };
    /** GroupNameRequest */
    GroupNameRequest: {
      /** Name */
      name: string;
    };
    /** Health */
    Health: {
      /** Status */
      status: string;
    };
    /** HolderName */
    HolderName: {
      /** Name */
      name: string;
    };
    /** Home */
    Home: {
      nextEvent: components['schemas']['EventSummary'] | null;
      recentEvent: components['schemas']['RecentEvent'] | null;
      /** Announcements */
      announcements: components['schemas']['PostSummary'][];
      /** Recommendedevents */
      recommendedEvents: components['schemas']['EventListItem'][];
    };
    /**
     * IdentityProof
     * @description Either the password, or a code from `POST /me/confirmation-code`.
     */
    IdentityProof: {
      /** Currentpassword */
      currentPassword?: string | null;
      /** Verificationcode */
      verificationCode?: string | null;
    };
    /** ImportColumn */
    ImportColumn: {
      /** Name */
      name: string;
      /** Samplevalue */
      sampleValue: string;
    };
    /** ImportErrorResponse */
    ImportErrorResponse: {
      /** Code */
      code: string;
      /** Message */
      message: string;
      /** Fielderrors */
      fieldErrors: {
        [key: string]: string;
      } | null;
      /** @description Present for `column_required` and `date_order_required`. */
      layout: components['schemas']['ImportLayout'] | null;
    };
    /** ImportForm */
    ImportForm: {
      /**
       * Dryrun
       * @default false
       */
      dryRun: boolean;
      /** @description Applies to a column whose own dates do not determine the order. */
      dateOrder?: components['schemas']['DateOrder'] | null;
      /**
       * Columnmapping
       * @description Column names by field name. An empty name leaves the field out.
       * @default {}
       */
      columnMapping: string;
      /** File */
      file: string;
    };
    /**
     * ImportLayout
     * @description The columns of a file, and which of them supplies each field.
     */
    ImportLayout: {
      /** Columns */
      columns: components['schemas']['ImportColumn'][];
      /** Fields */
      fields: components['schemas']['FieldMapping'][];
    };
    /** ImportReport */
    ImportReport: {
      /** Createdcount */
      createdCount: number;
      /** Updatedcount */
      updatedCount: number;
      /** Unchangedcount */
      unchangedCount: number;
      /** Rowerrors */
      rowErrors: components['schemas']['RowError'][];
      /**
       * Notes
       * @description Consequences that the counts do not show.
       */
      notes: string[];
      /** @description Null for a schedule.json. */
      layout: components['schemas']['ImportLayout'] | null;
    };
    /** InboxNotification */
    InboxNotification: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      category: components['schemas']['NotificationCategory'];
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** Path */
      path: string;
      /** Isread */
      isRead: boolean;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** InboxSummary */
    InboxSummary: {
      /** Unreadcount */
      unreadCount: number;
    };
    /** InvoicePayment */
    InvoicePayment: {
      purchaseType: components['schemas']['PurchaseType'];
      /**
       * Purchaseid
       * Format: uuid
       */
      purchaseId: string;
    };
    /** LedgerEntry */
    LedgerEntry: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Payername */
      payerName: string;
      /** Description */
      description: string;
      /** Amountcents */
      amountCents: number;
      /** Currency */
      currency: string;
      /** Isrefund */
      isRefund: boolean;
      /**
       * Paymentid
       * Format: uuid
       */
      paymentId: string;
      method: components['schemas']['PaymentMethod'];
      status: components['schemas']['PaymentStatus'];
      /** Invoicereference */
      invoiceReference: string | null;
    };
    /**
     * LedgerFilter
     * @enum {string}
     */
    LedgerFilter: 'payments' | 'refunds' | 'to_return';
    /** LinkPreview */
    LinkPreview: {
      /** Email */
      email: string;
      purpose: components['schemas']['ChallengePurpose'];
    };
    /** LinkPreviewRequest */
    LinkPreviewRequest: {
      /** Token */
      token: string;
    };
    /** LinkRequest */
    LinkRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /**
       * Resetspassword
       * @default false
       */
      resetsPassword: boolean;
    };
    /** ListedAttendee */
    ListedAttendee: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Sharedinterests */
      sharedInterests: string[];
      /** Connectionid */
      connectionId: string | null;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /** MarkReadFrame */
    MarkReadFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'read';
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /** Sequencenumber */
      sequenceNumber: number;
    };
    /** MemberDetail */
    MemberDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Email */
      email: string;
      /** Phone */
      phone: string | null;
      /** Hasstaffrole */
      hasStaffRole: boolean;
      /** Suspendedat */
      suspendedAt: string | null;
      /** Isclaimed */
      isClaimed: boolean;
      /** Isemailverified */
      isEmailVerified: boolean;
      membership: components['schemas']['MembershipDetail'] | null;
      /**
       * Nextexpirydate
       * Format: date
       * @description The expiry date after a payment recorded today.
       */
      nextExpiryDate: string;
      /** Payments */
      payments: components['schemas']['PastDuesPayment'][];
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * MemberFilter
     * @enum {string}
     */
    MemberFilter:
      | 'active'
      | 'renewal_due'
      | 'grace'
      | 'expired'
      | 'pending'
      | 'non_member'
      | 'staff'
      | 'suspended';
    /** MemberStatistics */
    MemberStatistics: {
      /** Activecount */
      activeCount: number;
      /** Newcount */
      newCount: number;
      /** Gracecount */
      graceCount: number;
      /**
       * Renewalrate
       * @description From 0 to 1. Null if no renewal was due.
       */
      renewalRate: number | null;
      /** Renewalsdue */
      renewalsDue: components['schemas']['MonthlyValue'][];
    };
    /**
     * MemberSummary
     * @description A person, whose membership fields are null if they have no membership.
     */
    MemberSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Email */
      email: string;
      /** Hasstaffrole */
      hasStaffRole: boolean;
      /** Suspendedat */
      suspendedAt: string | null;
      /** Membernumber */
      memberNumber: string | null;
      /** Tier */
      tier: string | null;
      status: components['schemas']['MembershipStatus'] | null;
      /** Expirydate */
      expiryDate: string | null;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * MembershipDetail
     * @description The dates and `timezone` let a cached card change its status offline.
     */
    MembershipDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /** Name */
      name: string;
      /** Organizationname */
      organizationName: string;
      /** Membernumber */
      memberNumber: string;
      /** Tier */
      tier: string;
      /**
       * Tierid
       * Format: uuid
       */
      tierId: string;
      /** Pricecents */
      priceCents: number | null;
      /** Currency */
      currency: string;
      /** Benefits */
      benefits: components['schemas']['BenefitDetail'][];
      status: components['schemas']['MembershipStatus'];
      /**
       * Statusdate
       * Format: date
       * @description The date for which `status` was computed.
       */
      statusDate: string;
      /** Startdate */
      startDate: string | null;
      /** Expirydate */
      expiryDate: string | null;
      /** Graceenddate */
      graceEndDate: string | null;
      /** Renewalstartdate */
      renewalStartDate: string | null;
      /**
       * Nextexpirydate
       * @description The expiry date after paying today.
       */
      nextExpiryDate: string | null;
      /** Timezone */
      timezone: string;
      /** Verificationurl */
      verificationUrl: string;
      invoice: components['schemas']['DuesInvoice'] | null;
      /** Payments */
      payments: components['schemas']['PastDuesPayment'][];
    };
    /**
     * MembershipStatus
     * @enum {string}
     */
    MembershipStatus: 'active' | 'grace' | 'expired' | 'pending';
    /** MembershipUpdate */
    MembershipUpdate: {
      /**
       * Tierid
       * Format: uuid
       */
      tierId: string;
      /**
       * Expirydate
       * @description Null grants a lifetime membership.
       */
      expiryDate: string | null;
      /**
       * Membernumber
       * @description If blank, the current number stays or a new one is allocated.
       */
      memberNumber?: string | null;
      /**
       * Expectedexpirydate
       * @description The expiry date that staff last saw. If it changed, the request fails.
       */
      expectedExpiryDate: string | null;
    };
    /** MessagePage */
    MessagePage: {
      /** Items */
      items: components['schemas']['ChatMessage'][];
      /** Nextcursor */
      nextCursor: string | null;
      /**
       * Updatedsequencenumber
       * @description The conversation's counter before `items` was read.
       */
      updatedSequenceNumber: number;
      /** Lastreadsequencenumber */
      lastReadSequenceNumber: number;
      /**
       * Hiddensenderids
       * @description The users whose messages are omitted because the caller blocked them.
       */
      hiddenSenderIds: string[];
    };
    /** MessagePreview */
    MessagePreview: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Senderid
       * Format: uuid
       */
      senderId: string;
      /** Sendername */
      senderName: string;
      /** Body */
      body: string;
      /** Hasimage */
      hasImage: boolean;
      /** Deleted */
      deleted: boolean;
    };
    /** MonthlyValue */
    MonthlyValue: {
      /**
       * Month
       * Format: date
       * @description The first day of the month.
       */
      month: string;
      /** Value */
      value: number;
    };
    /** MuteRequest */
    MuteRequest: {
      /** Ismuted */
      isMuted: boolean;
    };
    /**
     * MyTickets
     * @description What the user has at events that have not ended.
     */
    MyTickets: {
      /** Events */
      events: components['schemas']['EventTickets'][];
      /** Unpaidregistrations */
      unpaidRegistrations: components['schemas']['RegistrationDetail'][];
      /** Waitlistentries */
      waitlistEntries: components['schemas']['WaitlistEntryDetail'][];
    };
    /** NewEvent */
    NewEvent: {
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /**
       * Venueaddress
       * @default
       */
      venueAddress: string;
      /** Lat */
      lat?: number | null;
      /** Lng */
      lng?: number | null;
      /** Tags */
      tags?: string[];
      /** Coverimageid */
      coverImageId?: string | null;
      /**
       * Allowsinvoice
       * @default false
       */
      allowsInvoice: boolean;
      /** Changedeadline */
      changeDeadline?: string | null;
      /** Refunddeadline */
      refundDeadline?: string | null;
      /**
       * Published
       * @default false
       */
      published: boolean;
    };
    /** NewMember */
    NewMember: {
      /**
       * Tierid
       * Format: uuid
       */
      tierId: string;
      /**
       * Expirydate
       * @description Null grants a lifetime membership.
       */
      expiryDate: string | null;
      /**
       * Membernumber
       * @description If blank, the current number stays or a new one is allocated.
       */
      memberNumber?: string | null;
      /** Name */
      name: string;
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Company */
      company?: string | null;
      /**
       * Sendsinvitation
       * @default true
       */
      sendsInvitation: boolean;
    };
    /**
     * NewMessageFrame
     * @description Also the sender's acknowledgement. `is_muted` is the recipient's setting.
     */
    NewMessageFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'message:new';
      message: components['schemas']['ChatMessage'];
      conversationType: components['schemas']['ConversationType'];
      /** Conversationname */
      conversationName: string | null;
      /** Ismuted */
      isMuted: boolean;
    };
    /** NewNotificationFrame */
    NewNotificationFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'notification:new';
      notification: components['schemas']['PushedNotification'];
    };
    /** NewPost */
    NewPost: {
      kind: components['schemas']['PostKind'];
      /** @default everyone */
      audience: components['schemas']['PostAudience'];
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** @default draft */
      status: components['schemas']['PostStatus'];
      /** Scheduledat */
      scheduledAt?: string | null;
      /**
       * Sendsmail
       * @default false
       */
      sendsMail: boolean;
      /** Clientid */
      clientId?: string | null;
    };
    /** NoMembership */
    NoMembership: {
      /** Status */
      status: null;
      /**
       * Needsverification
       * @description A membership awaits email verification.
       */
      needsVerification: boolean;
      /** Payments */
      payments: components['schemas']['PastDuesPayment'][];
    };
    /**
     * NotificationCategory
     * @enum {string}
     */
    NotificationCategory: 'messages' | 'events' | 'news' | 'membership';
    /** NotificationPreference */
    NotificationPreference: {
      /** Isenabled */
      isEnabled: boolean;
    };
    /**
     * OpenInvoice
     * @description `id` is the id of the purchase.
     */
    OpenInvoice: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Payername */
      payerName: string;
      /** Description */
      description: string;
      /** Amountcents */
      amountCents: number;
      /** Currency */
      currency: string;
      purchaseType: components['schemas']['PurchaseType'];
      /** Reference */
      reference: string;
      /** Duedate */
      dueDate: string | null;
    };
    /** OrganizationDetail */
    OrganizationDetail: {
      /** Name */
      name: string;
      /** Logourl */
      logoUrl: string | null;
      /** Timezone */
      timezone: string;
      /** Currency */
      currency: string;
      /** Supportemail */
      supportEmail: string | null;
      /** Termsurl */
      termsUrl: string | null;
      /** Privacyurl */
      privacyUrl: string | null;
      /** Interesttags */
      interestTags: string[];
      /** Publicurl */
      publicUrl: string;
      /** Acceptscards */
      acceptsCards: boolean;
      /** Acceptsinvoices */
      acceptsInvoices: boolean;
    };
    /**
     * OrganizationPatch
     * @description An omitted field keeps its value. Null or blank text clears an optional one.
     */
    OrganizationPatch: {
      /**
       * Name
       * @default Lapel
       */
      name: string;
      /** Logoimageid */
      logoImageId?: string | null;
      /**
       * Timezone
       * @default UTC
       */
      timezone: string;
      /**
       * Currency
       * @default USD
       */
      currency: string;
      /** Supportemail */
      supportEmail?: string | null;
      /** Termsurl */
      termsUrl?: string | null;
      /** Privacyurl */
      privacyUrl?: string | null;
      /** Paymentinstructions */
      paymentInstructions?: string | null;
      /** Interesttags */
      interestTags?: string[];
    };
    /** OrganizationSettings */
    OrganizationSettings: {
      /** Name */
      name: string;
      /** Logoimageid */
      logoImageId: string | null;
      /** Timezone */
      timezone: string;
      /** Currency */
      currency: string;
      /** Supportemail */
      supportEmail: string | null;
      /** Termsurl */
      termsUrl: string | null;
      /** Privacyurl */
      privacyUrl: string | null;
      /** Paymentinstructions */
      paymentInstructions: string | null;
      /** Interesttags */
      interestTags: string[];
    };
    /** Page[AuditEntryDetail] */
    Page_AuditEntryDetail_: {
      /** Items */
      items: components['schemas']['AuditEntryDetail'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[CheckinConflict] */
    Page_CheckinConflict_: {
      /** Items */
      items: components['schemas']['CheckinConflict'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ConnectionDetail] */
    Page_ConnectionDetail_: {
      /** Items */
      items: components['schemas']['ConnectionDetail'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ConversationSummary] */
    Page_ConversationSummary_: {
      /** Items */
      items: components['schemas']['ConversationSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[DirectoryEntry] */
    Page_DirectoryEntry_: {
      /** Items */
      items: components['schemas']['DirectoryEntry'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[EventListItem] */
    Page_EventListItem_: {
      /** Items */
      items: components['schemas']['EventListItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[EventSummary] */
    Page_EventSummary_: {
      /** Items */
      items: components['schemas']['EventSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[InboxNotification] */
    Page_InboxNotification_: {
      /** Items */
      items: components['schemas']['InboxNotification'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[LedgerEntry] */
    Page_LedgerEntry_: {
      /** Items */
      items: components['schemas']['LedgerEntry'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ListedAttendee] */
    Page_ListedAttendee_: {
      /** Items */
      items: components['schemas']['ListedAttendee'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[MemberSummary] */
    Page_MemberSummary_: {
      /** Items */
      items: components['schemas']['MemberSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[OpenInvoice] */
    Page_OpenInvoice_: {
      /** Items */
      items: components['schemas']['OpenInvoice'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PersonSummary] */
    Page_PersonSummary_: {
      /** Items */
      items: components['schemas']['PersonSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[PostSummary] */
    Page_PostSummary_: {
      /** Items */
      items: components['schemas']['PostSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[ReportDetail] */
    Page_ReportDetail_: {
      /** Items */
      items: components['schemas']['ReportDetail'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[StaffAttendee] */
    Page_StaffAttendee_: {
      /** Items */
      items: components['schemas']['StaffAttendee'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[StaffEventSummary] */
    Page_StaffEventSummary_: {
      /** Items */
      items: components['schemas']['StaffEventSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[StaffPostSummary] */
    Page_StaffPostSummary_: {
      /** Items */
      items: components['schemas']['StaffPostSummary'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TierDetail] */
    Page_TierDetail_: {
      /** Items */
      items: components['schemas']['TierDetail'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** Page[TierOffer] */
    Page_TierOffer_: {
      /** Items */
      items: components['schemas']['TierOffer'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** PasswordChange */
    PasswordChange: {
      /** Currentpassword */
      currentPassword?: string | null;
      /** Verificationcode */
      verificationCode?: string | null;
      /** Newpassword */
      newPassword: string;
    };
    /** PastDuesPayment */
    PastDuesPayment: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Membershipid
       * @description The payer's current membership, if any.
       */
      membershipId: string | null;
      /** Description */
      description: string;
      /** Amountcents */
      amountCents: number;
      /** Currency */
      currency: string;
      status: components['schemas']['PaymentStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Paidat */
      paidAt: string | null;
      /**
       * Paymentref
       * Format: uuid
       */
      readonly paymentRef: string;
    };
    /**
     * PaymentMethod
     * @enum {string}
     */
    PaymentMethod: 'card' | 'manual';
    /**
     * PaymentStatus
     * @enum {string}
     */
    PaymentStatus: 'pending' | 'succeeded' | 'failed';
    /** Peer */
    Peer: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Isdeleted */
      isDeleted: boolean;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * PeerReadFrame
     * @description The other user of a direct conversation advanced their read marker.
     */
    PeerReadFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'read';
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      readMarker: components['schemas']['ReadMarker'];
    };
    /**
     * PersonSummary
     * @description What any user may see of another user whom they can see at all.
     */
    PersonSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * PingFrame
     * @description The app's heartbeat. JavaScript cannot observe the protocol's own ping frames.
     */
    PingFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'ping';
    };
    /** PongFrame */
    PongFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'pong';
    };
    /**
     * PostAudience
     * @enum {string}
     */
    PostAudience: 'everyone' | 'members';
    /** PostDetail */
    PostDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['PostKind'];
      audience: components['schemas']['PostAudience'];
      /** Title */
      title: string;
      /** Excerpt */
      excerpt: string;
      /** Publishedat */
      publishedAt: string | null;
      /** Body */
      body: string;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /** PostInput */
    PostInput: {
      kind: components['schemas']['PostKind'];
      /** @default everyone */
      audience: components['schemas']['PostAudience'];
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** @default draft */
      status: components['schemas']['PostStatus'];
      /** Scheduledat */
      scheduledAt?: string | null;
      /**
       * Sendsmail
       * @default false
       */
      sendsMail: boolean;
    };
    /**
     * PostKind
     * @enum {string}
     */
    PostKind: 'newsletter' | 'announcement';
    /**
     * PostStatus
     * @enum {string}
     */
    PostStatus: 'draft' | 'scheduled' | 'published';
    /** PostSummary */
    PostSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['PostKind'];
      audience: components['schemas']['PostAudience'];
      /** Title */
      title: string;
      /** Excerpt */
      excerpt: string;
      /** Publishedat */
      publishedAt: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /**
     * PresentationDetail
     * @description Page N, counted from 1, is the image at `/presentations/{id}/pages/N`.
     */
    PresentationDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Sessionid
       * Format: uuid
       */
      sessionId: string;
      /** Title */
      title: string;
      /** Mimetype */
      mimeType: string;
      /** Fileextension */
      fileExtension: string;
      /** Pagecount */
      pageCount: number;
      /** Downloadsizebytes */
      downloadSizeBytes: number;
      /** Fileurl */
      readonly fileUrl: string;
    };
    /**
     * ProfileUpdate
     * @description An omitted field keeps its value.
     */
    ProfileUpdate: {
      /** Name */
      name: string;
      /** Title */
      title?: string | null;
      /** Company */
      company?: string | null;
      /** Bio */
      bio?: string | null;
      /** Phone */
      phone?: string | null;
      /** Interests */
      interests?: string[];
      /**
       * Directoryvisible
       * @default false
       */
      directoryVisible: boolean;
      /**
       * Sharescontactdetails
       * @default false
       */
      sharesContactDetails: boolean;
      /**
       * Acceptsterms
       * @default false
       */
      acceptsTerms: boolean;
    };
    /** PublicImage */
    PublicImage: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Width */
      width: number;
      /** Height */
      height: number;
      /** Url */
      readonly url: string | null;
    };
    /**
     * PurchaseType
     * @enum {string}
     */
    PurchaseType: 'registration' | 'membership_term';
    /** PushedNotification */
    PushedNotification: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      category: components['schemas']['NotificationCategory'];
      /** Title */
      title: string;
      /** Body */
      body: string;
      /** Path */
      path: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /** QueuedScan */
    QueuedScan: {
      /** Scanid */
      scanId: string;
      /** Ticketcode */
      ticketCode: string;
      /**
       * Scannedat
       * Format: date-time
       */
      scannedAt: string;
      /**
       * Isadmitted
       * @default true
       */
      isAdmitted: boolean;
    };
    /** ReadMarker */
    ReadMarker: {
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /** Lastreadsequencenumber */
      lastReadSequenceNumber: number;
      /** Lastreadat */
      lastReadAt: string | null;
    };
    /** Receipt */
    Receipt: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Receiptnumber */
      receiptNumber: string;
      /** Organizationname */
      organizationName: string;
      /** Payername */
      payerName: string;
      /** Description */
      description: string;
      /** Amountcents */
      amountCents: number;
      /** Currency */
      currency: string;
      method: components['schemas']['PaymentMethod'];
      /**
       * Paidat
       * Format: date-time
       */
      paidAt: string;
      /** Timezone */
      timezone: string;
      /** Refunds */
      refunds: components['schemas']['ReceiptRefund'][];
    };
    /** ReceiptRefund */
    ReceiptRefund: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Amountcents */
      amountCents: number;
      status: components['schemas']['PaymentStatus'];
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
    };
    /**
     * RecentEvent
     * @description An event that has just ended, with the number of the user's contacts who were met there.
     */
    RecentEvent: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Contactcount */
      contactCount: number;
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /** RecordedDuesPayment */
    RecordedDuesPayment: {
      /**
       * Tierid
       * Format: uuid
       */
      tierId: string;
      /** Amountcents */
      amountCents: number;
      /**
       * Expectedexpirydate
       * @description The expiry date that staff last saw. If it changed, the request fails.
       */
      expectedExpiryDate: string | null;
    };
    /** RegionalOptions */
    RegionalOptions: {
      /** Timezones */
      timeZones: components['schemas']['SelectOption'][];
      /** Currencies */
      currencies: components['schemas']['SelectOption'][];
    };
    /** RegistrationDetail */
    RegistrationDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      event: components['schemas']['EventSummary'];
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /**
       * Tickettypeid
       * Format: uuid
       */
      ticketTypeId: string;
      /** Tickettypename */
      ticketTypeName: string;
      /** Quantity */
      quantity: number;
      /** Totalcents */
      totalCents: number;
      /** Currency */
      currency: string;
      status: components['schemas']['RegistrationStatus'];
      /** Ticketcode */
      ticketCode: string | null;
      /** Paymentref */
      paymentRef: string | null;
      /** Ispaymentpending */
      isPaymentPending: boolean;
      /** Holdexpiresat */
      holdExpiresAt: string | null;
      /** Checkedinat */
      checkedInAt: string | null;
      invoice: components['schemas']['TicketInvoice'] | null;
      /** Tickets */
      tickets: components['schemas']['TicketDetail'][];
    };
    /** RegistrationOptions */
    RegistrationOptions: {
      event: components['schemas']['EventSummary'];
      /** Refunddeadline */
      refundDeadline: string | null;
      restriction: components['schemas']['SaleRestriction'] | null;
      /** Acceptsinvoice */
      acceptsInvoice: boolean;
      /** Tickettypes */
      ticketTypes: components['schemas']['TicketOption'][];
    };
    /** RegistrationRequest */
    RegistrationRequest: {
      /**
       * Tickettypeid
       * Format: uuid
       */
      ticketTypeId: string;
      /** Quantity */
      quantity: number;
      /** Attendees */
      attendees?: components['schemas']['AttendeeDetails'][];
      /**
       * Islisted
       * @default false
       */
      isListed: boolean;
    };
    /**
     * RegistrationStatus
     * @enum {string}
     */
    RegistrationStatus: 'pending_payment' | 'invoiced' | 'confirmed' | 'checked_in' | 'cancelled';
    /**
     * RejectionReason
     * @enum {string}
     */
    RejectionReason: 'unknown' | 'wrong_event' | 'unpaid' | 'cancelled' | 'not_admitted';
    /** ReportDetail */
    ReportDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      reporter: components['schemas']['PersonSummary'];
      reportedUser: components['schemas']['ReportedUser'];
      /** Messageid */
      messageId: string | null;
      /** @description Null once the report is resolved. */
      message: components['schemas']['ReportedMessage'] | null;
      reason: components['schemas']['ReportReason'];
      /** Details */
      details: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      resolution: components['schemas']['Resolution'] | null;
      /** Resolvedat */
      resolvedAt: string | null;
    };
    /**
     * ReportReason
     * @enum {string}
     */
    ReportReason: 'spam' | 'harassment' | 'offensive_content' | 'impersonation' | 'other';
    /** ReportReceipt */
    ReportReceipt: {
      /**
       * Hasreviewer
       * @description False if the report is about the only staff user.
       */
      hasReviewer: boolean;
    };
    /** ReportRequest */
    ReportRequest: {
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /**
       * Messageid
       * @description A message that `userId` sent.
       */
      messageId?: string | null;
      reason: components['schemas']['ReportReason'];
      /**
       * Details
       * @default
       */
      details: string;
    };
    /**
     * ReportStatus
     * @enum {string}
     */
    ReportStatus: 'open' | 'resolved';
    /** ReportSummary */
    ReportSummary: {
      /** Opencount */
      openCount: number;
      /**
       * Unreviewablecount
       * @description The part of `openCount` that is about the caller, who is the only staff user.
       */
      unreviewableCount: number;
    };
    /** ReportedMessage */
    ReportedMessage: {
      conversationType: components['schemas']['ConversationType'];
      /** Body */
      body: string;
      image: components['schemas']['ChatImage'] | null;
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /** Deleted */
      deleted: boolean;
    };
    /** ReportedUser */
    ReportedUser: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Bio */
      bio: string | null;
      /** Suspendedat */
      suspendedAt: string | null;
      /** Deletedat */
      deletedAt: string | null;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * Resolution
     * @enum {string}
     */
    Resolution: 'dismissed' | 'message_removed' | 'user_suspended';
    /** ResolutionRequest */
    ResolutionRequest: {
      resolution: components['schemas']['Resolution'];
    };
    /**
     * Role
     * @enum {string}
     */
    Role: 'attendee' | 'member' | 'staff';
    /** RowError */
    RowError: {
      /**
       * Rownumber
       * @description In a schedule.json, the session's position in the file.
       */
      rowNumber: number;
      /** Message */
      message: string;
    };
    /**
     * SaleRestriction
     * @enum {string}
     */
    SaleRestriction:
      | 'event_cancelled'
      | 'registration_closed'
      | 'sales_not_started'
      | 'sales_ended'
      | 'members_only'
      | 'already_registered';
    /** ScanBatch */
    ScanBatch: {
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Scans */
      scans: components['schemas']['QueuedScan'][];
    };
    /** ScanBatchResponse */
    ScanBatchResponse: {
      /** Results */
      results: components['schemas']['CheckinResponse'][];
      /** Newconflictcount */
      newConflictCount: number;
    };
    /**
     * ScanResult
     * @enum {string}
     */
    ScanResult: 'checked_in' | 'already_checked_in' | 'invalid';
    /** SelectOption */
    SelectOption: {
      /** Value */
      value: string;
      /** Label */
      label: string;
      /** Description */
      description: string;
    };
    /** SendMessageFrame */
    SendMessageFrame: {
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /** Clientmessageid */
      clientMessageId: string;
      /**
       * Body
       * @default
       */
      body: string;
      /** Imageid */
      imageId?: string | null;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'message:send';
    };
    /**
     * SendRestriction
     * @enum {string}
     */
    SendRestriction: 'peer_blocked' | 'peer_unavailable';
    /** SessionInput */
    SessionInput: {
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Title */
      title: string;
      /**
       * Description
       * @default
       */
      description: string;
      /**
       * Room
       * @default
       */
      room: string;
      /** Speakerids */
      speakerIds?: string[];
    };
    /** SessionSummary */
    SessionSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Room */
      room: string;
    };
    /**
     * SetupStep
     * @enum {string}
     */
    SetupStep: 'profile' | 'support' | 'payments' | 'interests' | 'tiers' | 'members' | 'events';
    /** SignInRequest */
    SignInRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /** SignInResponse */
    SignInResponse: {
      /** Token */
      token: string;
      user: components['schemas']['Account'];
    };
    /** SignOutRequest */
    SignOutRequest: {
      /** Sessionid */
      sessionId?: string | null;
    };
    /** SignUpRequest */
    SignUpRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
      /**
       * Acceptsterms
       * @default false
       */
      acceptsTerms: boolean;
    };
    /**
     * SocketProtocol
     * @description Describes the frames in the OpenAPI document.
     */
    SocketProtocol: {
      firstClientFrame: components['schemas']['AuthFrame'];
      /** Clientframe */
      clientFrame:
        | components['schemas']['SendMessageFrame']
        | components['schemas']['MarkReadFrame']
        | components['schemas']['AnnounceTypingFrame']
        | components['schemas']['PingFrame'];
      /** Serverframe */
      serverFrame:
        | components['schemas']['AuthSuccessFrame']
        | components['schemas']['PongFrame']
        | components['schemas']['NewMessageFrame']
        | components['schemas']['DeletedMessageFrame']
        | components['schemas']['UnreadFrame']
        | components['schemas']['PeerReadFrame']
        | components['schemas']['TypingFrame']
        | components['schemas']['ConversationsChangedFrame']
        | components['schemas']['AccessChangedFrame']
        | components['schemas']['NewNotificationFrame']
        | components['schemas']['ErrorFrame'];
    };
    /** SpeakerDetail */
    SpeakerDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Bio */
      bio: string;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /** SpeakerInput */
    SpeakerInput: {
      /** Name */
      name: string;
      /** Title */
      title?: string | null;
      /** Company */
      company?: string | null;
      /**
       * Bio
       * @default
       */
      bio: string;
      /** Photoimageid */
      photoImageId?: string | null;
    };
    /** StaffAttendee */
    StaffAttendee: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Revision */
      revision: number;
      /** Ticketcode */
      ticketCode: string;
      status: components['schemas']['TicketStatus'];
      /** Checkedinat */
      checkedInAt: string | null;
      /** Holdername */
      holderName: string;
      /** Holderemail */
      holderEmail: string | null;
      /** Tickettypename */
      ticketTypeName: string;
      /** Seatnumber */
      seatNumber: number;
      /** Seatcount */
      seatCount: number;
      /**
       * Registrationid
       * Format: uuid
       */
      registrationId: string;
      /** Buyername */
      buyerName: string;
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Invoicereference */
      invoiceReference: string | null;
      /** Paymentid */
      paymentId: string | null;
      paymentMethod: components['schemas']['PaymentMethod'] | null;
    };
    /** StaffCancellation */
    StaffCancellation: {
      /** Ticketid */
      ticketId?: string | null;
      /**
       * Isrefunded
       * @default true
       */
      isRefunded: boolean;
    };
    /** StaffEventDetail */
    StaffEventDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Coverimageid */
      coverImageId: string | null;
      /** Published */
      published: boolean;
      /** Soldcount */
      soldCount: number;
      /** Capacity */
      capacity: number;
      /** Description */
      description: string;
      /** Lat */
      lat: number | null;
      /** Lng */
      lng: number | null;
      /** Tags */
      tags: string[];
      /** Allowsinvoice */
      allowsInvoice: boolean;
      /** Changedeadline */
      changeDeadline: string | null;
      /** Refunddeadline */
      refundDeadline: string | null;
      /** Tickettypes */
      ticketTypes: components['schemas']['TicketTypeSales'][];
      /** Ticketcount */
      ticketCount: number;
      /** Checkedincount */
      checkedInCount: number;
      /** Sessioncount */
      sessionCount: number;
      /** Speakercount */
      speakerCount: number;
      /** Hasregistrations */
      hasRegistrations: boolean;
      /** Defaultcurrency */
      defaultCurrency: string;
      /** Revenue */
      revenue: components['schemas']['CurrencyAmount'][];
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /**
     * StaffEventFilter
     * @enum {string}
     */
    StaffEventFilter: 'upcoming' | 'draft' | 'past';
    /** StaffEventSummary */
    StaffEventSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Title */
      title: string;
      /**
       * Startsat
       * Format: date-time
       */
      startsAt: string;
      /**
       * Endsat
       * Format: date-time
       */
      endsAt: string;
      /** Timezone */
      timezone: string;
      /** Venuename */
      venueName: string;
      /** Venueaddress */
      venueAddress: string;
      /** Cancelledat */
      cancelledAt: string | null;
      /** Published */
      published: boolean;
      /** Soldcount */
      soldCount: number;
      /** Capacity */
      capacity: number;
      /** Coverurl */
      readonly coverUrl: string | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
    };
    /** StaffPostDetail */
    StaffPostDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['PostKind'];
      audience: components['schemas']['PostAudience'];
      /** Title */
      title: string;
      /** Excerpt */
      excerpt: string;
      /** Publishedat */
      publishedAt: string | null;
      /** Sendsmail */
      sendsMail: boolean;
      /** Mailrecipientcount */
      mailRecipientCount: number | null;
      /** Body */
      body: string;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
      readonly status: components['schemas']['PostStatus'];
    };
    /** StaffPostSummary */
    StaffPostSummary: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['PostKind'];
      audience: components['schemas']['PostAudience'];
      /** Title */
      title: string;
      /** Excerpt */
      excerpt: string;
      /** Publishedat */
      publishedAt: string | null;
      /** Sendsmail */
      sendsMail: boolean;
      /** Mailrecipientcount */
      mailRecipientCount: number | null;
      /** Coverthumbnailurl */
      readonly coverThumbnailUrl: string | null;
      readonly status: components['schemas']['PostStatus'];
    };
    /** StaffSpeaker */
    StaffSpeaker: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Bio */
      bio: string;
      /** Photoimageid */
      photoImageId: string | null;
    };
    /** StaffTicketType */
    StaffTicketType: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Capacity */
      capacity: number;
      /** Sold */
      sold: number;
      /** Memberonly */
      memberOnly: boolean;
      /** Salesstartat */
      salesStartAt: string | null;
      /** Salesendat */
      salesEndAt: string | null;
    };
    /** StarredSessions */
    StarredSessions: {
      /** Sessions */
      sessions: components['schemas']['SessionSummary'][];
    };
    /** TermRequest */
    TermRequest: {
      /** Tierid */
      tierId?: string | null;
    };
    /** TicketDetail */
    TicketDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Registrationid
       * Format: uuid
       */
      registrationId: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Seatnumber */
      seatNumber: number;
      /** Seatcount */
      seatCount: number;
      /** Tickettypename */
      ticketTypeName: string;
      status: components['schemas']['TicketStatus'];
      /** Holdername */
      holderName: string;
      /** Ticketcode */
      ticketCode: string | null;
      /** Isholder */
      isHolder: boolean;
      /** Istransferred */
      isTransferred: boolean;
      /** Islisted */
      isListed: boolean;
      /** Checkedinat */
      checkedInAt: string | null;
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Changedeadline */
      changeDeadline: string | null;
      /** Cancellationdeadline */
      cancellationDeadline: string | null;
    };
    /** TicketInvoice */
    TicketInvoice: {
      /** Reference */
      reference: string;
      /**
       * Duedate
       * Format: date
       */
      dueDate: string;
      /** Amountcents */
      amountCents: number;
      /** Currency */
      currency: string;
      /** Instructions */
      instructions: string | null;
    };
    /** TicketIssuance */
    TicketIssuance: {
      /**
       * Tickettypeid
       * Format: uuid
       */
      ticketTypeId: string;
      /** Name */
      name: string;
      /** Email */
      email?: string | null;
      /** Iscomplimentary */
      isComplimentary: boolean;
      /**
       * Ischeckedin
       * @default false
       */
      isCheckedIn: boolean;
      /** Issuanceid */
      issuanceId?: string | null;
    };
    /** TicketListPage */
    TicketListPage: {
      /** Items */
      items: components['schemas']['CheckinTicket'][];
      /** Nextcursor */
      nextCursor: string | null;
      event: components['schemas']['EventSummary'];
      /** Conflictcount */
      conflictCount: number;
      /**
       * Servertime
       * Format: date-time
       */
      serverTime: string;
      /** Synctoken */
      syncToken: number;
    };
    /**
     * TicketOffer
     * @description What an event's card shows of a ticket type.
     */
    TicketOffer: {
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Remainingcount */
      remainingCount: number;
    };
    /** TicketOption */
    TicketOption: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Memberonly */
      memberOnly: boolean;
      /** Salesstartat */
      salesStartAt: string | null;
      /** Remainingcount */
      remainingCount: number;
      restriction: components['schemas']['SaleRestriction'] | null;
      waitlistEntry: components['schemas']['WaitlistEntryDetail'] | null;
    };
    /**
     * TicketStatus
     * @enum {string}
     */
    TicketStatus: 'held' | 'confirmed' | 'checked_in' | 'cancelled';
    /** TicketTransfer */
    TicketTransfer: {
      /** Name */
      name: string;
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /** TicketTypeAvailability */
    TicketTypeAvailability: {
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Remainingcount */
      remainingCount: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Name */
      name: string;
      /** Capacity */
      capacity: number;
      /** Memberonly */
      memberOnly: boolean;
      /** Salesstartat */
      salesStartAt: string | null;
      /** Salesendat */
      salesEndAt: string | null;
      /** Sold */
      readonly sold: number;
    };
    /** TicketTypeInput */
    TicketTypeInput: {
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Capacity */
      capacity: number;
      /**
       * Memberonly
       * @default false
       */
      memberOnly: boolean;
      /** Salesstartat */
      salesStartAt?: string | null;
      /** Salesendat */
      salesEndAt?: string | null;
    };
    /** TicketTypeSales */
    TicketTypeSales: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Eventid
       * Format: uuid
       */
      eventId: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number;
      /** Currency */
      currency: string;
      /** Capacity */
      capacity: number;
      /** Sold */
      sold: number;
      /** Memberonly */
      memberOnly: boolean;
      /** Salesstartat */
      salesStartAt: string | null;
      /** Salesendat */
      salesEndAt: string | null;
      /**
       * Waitlistcount
       * @description People who have not been offered a seat.
       */
      waitlistCount: number;
    };
    /** TierDetail */
    TierDetail: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number | null;
      /** Currency */
      currency: string;
      /** Benefits */
      benefits: components['schemas']['BenefitDetail'][];
    };
    /** TierInput */
    TierInput: {
      /** Name */
      name: string;
      /**
       * Pricecents
       * @description Null takes the tier off sale.
       */
      priceCents: number | null;
      /** Currency */
      currency: string;
      /** Benefits */
      benefits?: components['schemas']['BenefitInput'][];
    };
    /** TierOffer */
    TierOffer: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Pricecents */
      priceCents: number | null;
      /** Currency */
      currency: string;
      /** Benefits */
      benefits: components['schemas']['BenefitDetail'][];
      /**
       * Nextexpirydate
       * Format: date
       * @description The caller's expiry date after paying today.
       */
      nextExpiryDate: string;
    };
    /** TypingFrame */
    TypingFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'typing';
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Userid
       * Format: uuid
       */
      userId: string;
      /** Username */
      userName: string;
    };
    /**
     * UnreadFrame
     * @description Acknowledges a `read`, and follows a new or deleted message outside an event room.
     */
    UnreadFrame: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      type: 'unread';
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /** Ismuted */
      isMuted: boolean;
      /** Unreadcount */
      unreadCount: number;
      /** Lastsequencenumber */
      lastSequenceNumber: number;
      /** Lastreadsequencenumber */
      lastReadSequenceNumber: number;
    };
    /**
     * UnreadState
     * @description `unread_count` covers the messages up to `last_sequence_number`, and stops at 100.
     */
    UnreadState: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Ismuted */
      isMuted: boolean;
      /** Unreadcount */
      unreadCount: number;
      /** Lastsequencenumber */
      lastSequenceNumber: number;
      /** Lastreadsequencenumber */
      lastReadSequenceNumber: number;
    };
    /** UnreadSummary */
    UnreadSummary: {
      /** Conversations */
      conversations: components['schemas']['UnreadState'][];
    };
    /** UserProfile */
    UserProfile: {
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Title */
      title: string | null;
      /** Company */
      company: string | null;
      /** Interests */
      interests: string[];
      /** Bio */
      bio: string | null;
      /** Email */
      email: string | null;
      /** Phone */
      phone: string | null;
      /** Isdeleted */
      isDeleted: boolean;
      /** Connectionid */
      connectionId: string | null;
      /** Canmessage */
      canMessage: boolean;
      /** Photourl */
      readonly photoUrl: string | null;
      /** Thumbnailurl */
      readonly thumbnailUrl: string | null;
    };
    /**
     * ViewerState
     * @enum {string}
     */
    ViewerState: 'registered' | 'held' | 'invoiced' | 'offered' | 'waitlisted';
    /** WaitlistEntryDetail */
    WaitlistEntryDetail: {
      event: components['schemas']['EventSummary'];
      /**
       * Tickettypeid
       * Format: uuid
       */
      ticketTypeId: string;
      /** Tickettypename */
      ticketTypeName: string;
      /** Position */
      position: number;
      /** Offerexpiresat */
      offerExpiresAt: string | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type AccessChangedFrame = components['schemas']['AccessChangedFrame'];
export type Account = components['schemas']['Account'];
export type Agenda = components['schemas']['Agenda'];
export type AgendaSessionDetail = components['schemas']['AgendaSessionDetail'];
export type AnnounceTypingFrame = components['schemas']['AnnounceTypingFrame'];
export type AttendeeDetails = components['schemas']['AttendeeDetails'];
export type AttendeeListing = components['schemas']['AttendeeListing'];
export type AttendeeListingUpdate = components['schemas']['AttendeeListingUpdate'];
export type AuditCategory = components['schemas']['AuditCategory'];
export type AuditEntryDetail = components['schemas']['AuditEntryDetail'];
export type AuthFrame = components['schemas']['AuthFrame'];
export type AuthSuccessFrame = components['schemas']['AuthSuccessFrame'];
export type BenefitDetail = components['schemas']['BenefitDetail'];
export type BenefitIcon = components['schemas']['BenefitIcon'];
export type BenefitInput = components['schemas']['BenefitInput'];
export type BodyUploadChatImage = components['schemas']['Body_uploadChatImage'];
export type BodyUploadPhoto = components['schemas']['Body_uploadPhoto'];
export type BodyUploadPresentation = components['schemas']['Body_uploadPresentation'];
export type BodyUploadPublicImage = components['schemas']['Body_uploadPublicImage'];
export type BusinessCard = components['schemas']['BusinessCard'];
export type CancelledSeat = components['schemas']['CancelledSeat'];
export type CardPayment = components['schemas']['CardPayment'];
export type ChallengeAnswer = components['schemas']['ChallengeAnswer'];
export type ChallengePurpose = components['schemas']['ChallengePurpose'];
export type ChatImage = components['schemas']['ChatImage'];
export type ChatMessage = components['schemas']['ChatMessage'];
export type CheckinConflict = components['schemas']['CheckinConflict'];
export type CheckinRequest = components['schemas']['CheckinRequest'];
export type CheckinResponse = components['schemas']['CheckinResponse'];
export type CheckinTicket = components['schemas']['CheckinTicket'];
export type ConnectionDetail = components['schemas']['ConnectionDetail'];
export type ConnectionRequest = components['schemas']['ConnectionRequest'];
export type ConnectionUpdate = components['schemas']['ConnectionUpdate'];
export type Contact = components['schemas']['Contact'];
export type ContactOverview = components['schemas']['ContactOverview'];
export type ConversationDetail = components['schemas']['ConversationDetail'];
export type ConversationRequest = components['schemas']['ConversationRequest'];
export type ConversationSummary = components['schemas']['ConversationSummary'];
export type ConversationType = components['schemas']['ConversationType'];
export type ConversationsChangedFrame = components['schemas']['ConversationsChangedFrame'];
export type CurrencyAmount = components['schemas']['CurrencyAmount'];
export type CurrencyRevenue = components['schemas']['CurrencyRevenue'];
export type Dashboard = components['schemas']['Dashboard'];
export type DateOrder = components['schemas']['DateOrder'];
export type DeletedMessageFrame = components['schemas']['DeletedMessageFrame'];
export type DeletionPreview = components['schemas']['DeletionPreview'];
export type DeviceRequest = components['schemas']['DeviceRequest'];
export type DirectoryEntry = components['schemas']['DirectoryEntry'];
export type DuesCardPayment = components['schemas']['DuesCardPayment'];
export type DuesInvoice = components['schemas']['DuesInvoice'];
export type EmailChange = components['schemas']['EmailChange'];
export type ErrorFrame = components['schemas']['ErrorFrame'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type EventAnnouncement = components['schemas']['EventAnnouncement'];
export type EventCancellation = components['schemas']['EventCancellation'];
export type EventDetail = components['schemas']['EventDetail'];
export type EventDuplication = components['schemas']['EventDuplication'];
export type EventListItem = components['schemas']['EventListItem'];
export type EventPeriod = components['schemas']['EventPeriod'];
export type EventSales = components['schemas']['EventSales'];
export type EventSummary = components['schemas']['EventSummary'];
export type EventTags = components['schemas']['EventTags'];
export type EventTickets = components['schemas']['EventTickets'];
export type EventUpdate = components['schemas']['EventUpdate'];
export type FieldMapping = components['schemas']['FieldMapping'];
export type GroupMembersRequest = components['schemas']['GroupMembersRequest'];
export type GroupNameRequest = components['schemas']['GroupNameRequest'];
export type Health = components['schemas']['Health'];
export type HolderName = components['schemas']['HolderName'];
export type Home = components['schemas']['Home'];
export type IdentityProof = components['schemas']['IdentityProof'];
export type ImportColumn = components['schemas']['ImportColumn'];
export type ImportErrorResponse = components['schemas']['ImportErrorResponse'];
export type ImportForm = components['schemas']['ImportForm'];
export type ImportLayout = components['schemas']['ImportLayout'];
export type ImportReport = components['schemas']['ImportReport'];
export type InboxNotification = components['schemas']['InboxNotification'];
export type InboxSummary = components['schemas']['InboxSummary'];
export type InvoicePayment = components['schemas']['InvoicePayment'];
export type LedgerEntry = components['schemas']['LedgerEntry'];
export type LedgerFilter = components['schemas']['LedgerFilter'];
export type LinkPreview = components['schemas']['LinkPreview'];
export type LinkPreviewRequest = components['schemas']['LinkPreviewRequest'];
export type LinkRequest = components['schemas']['LinkRequest'];
export type ListedAttendee = components['schemas']['ListedAttendee'];
export type MarkReadFrame = components['schemas']['MarkReadFrame'];
export type MemberDetail = components['schemas']['MemberDetail'];
export type MemberFilter = components['schemas']['MemberFilter'];
export type MemberStatistics = components['schemas']['MemberStatistics'];
export type MemberSummary = components['schemas']['MemberSummary'];
export type MembershipDetail = components['schemas']['MembershipDetail'];
export type MembershipStatus = components['schemas']['MembershipStatus'];
export type MembershipUpdate = components['schemas']['MembershipUpdate'];
export type MessagePage = components['schemas']['MessagePage'];
export type MessagePreview = components['schemas']['MessagePreview'];
export type MonthlyValue = components['schemas']['MonthlyValue'];
export type MuteRequest = components['schemas']['MuteRequest'];
export type MyTickets = components['schemas']['MyTickets'];
export type NewEvent = components['schemas']['NewEvent'];
export type NewMember = components['schemas']['NewMember'];
export type NewMessageFrame = components['schemas']['NewMessageFrame'];
export type NewNotificationFrame = components['schemas']['NewNotificationFrame'];
export type NewPost = components['schemas']['NewPost'];
export type NoMembership = components['schemas']['NoMembership'];
export type NotificationCategory = components['schemas']['NotificationCategory'];
export type NotificationPreference = components['schemas']['NotificationPreference'];
export type OpenInvoice = components['schemas']['OpenInvoice'];
export type OrganizationDetail = components['schemas']['OrganizationDetail'];
export type OrganizationPatch = components['schemas']['OrganizationPatch'];
export type OrganizationSettings = components['schemas']['OrganizationSettings'];
export type PageAuditEntryDetail = components['schemas']['Page_AuditEntryDetail_'];
export type PageCheckinConflict = components['schemas']['Page_CheckinConflict_'];
export type PageConnectionDetail = components['schemas']['Page_ConnectionDetail_'];
export type PageConversationSummary = components['schemas']['Page_ConversationSummary_'];
export type PageDirectoryEntry = components['schemas']['Page_DirectoryEntry_'];
export type PageEventListItem = components['schemas']['Page_EventListItem_'];
export type PageEventSummary = components['schemas']['Page_EventSummary_'];
export type PageInboxNotification = components['schemas']['Page_InboxNotification_'];
export type PageLedgerEntry = components['schemas']['Page_LedgerEntry_'];
export type PageListedAttendee = components['schemas']['Page_ListedAttendee_'];
export type PageMemberSummary = components['schemas']['Page_MemberSummary_'];
export type PageOpenInvoice = components['schemas']['Page_OpenInvoice_'];
export type PagePersonSummary = components['schemas']['Page_PersonSummary_'];
export type PagePostSummary = components['schemas']['Page_PostSummary_'];
export type PageReportDetail = components['schemas']['Page_ReportDetail_'];
export type PageStaffAttendee = components['schemas']['Page_StaffAttendee_'];
export type PageStaffEventSummary = components['schemas']['Page_StaffEventSummary_'];
export type PageStaffPostSummary = components['schemas']['Page_StaffPostSummary_'];
export type PageTierDetail = components['schemas']['Page_TierDetail_'];
export type PageTierOffer = components['schemas']['Page_TierOffer_'];
export type PasswordChange = components['schemas']['PasswordChange'];
export type PastDuesPayment = components['schemas']['PastDuesPayment'];
export type PaymentMethod = components['schemas']['PaymentMethod'];
export type PaymentStatus = components['schemas']['PaymentStatus'];
export type Peer = components['schemas']['Peer'];
export type PeerReadFrame = components['schemas']['PeerReadFrame'];
export type PersonSummary = components['schemas']['PersonSummary'];
export type PingFrame = components['schemas']['PingFrame'];
export type PongFrame = components['schemas']['PongFrame'];
export type PostAudience = components['schemas']['PostAudience'];
export type PostDetail = components['schemas']['PostDetail'];
export type PostInput = components['schemas']['PostInput'];
export type PostKind = components['schemas']['PostKind'];
export type PostStatus = components['schemas']['PostStatus'];
export type PostSummary = components['schemas']['PostSummary'];
export type PresentationDetail = components['schemas']['PresentationDetail'];
export type ProfileUpdate = components['schemas']['ProfileUpdate'];
export type PublicImage = components['schemas']['PublicImage'];
export type PurchaseType = components['schemas']['PurchaseType'];
export type PushedNotification = components['schemas']['PushedNotification'];
export type QueuedScan = components['schemas']['QueuedScan'];
export type ReadMarker = components['schemas']['ReadMarker'];
export type Receipt = components['schemas']['Receipt'];
export type ReceiptRefund = components['schemas']['ReceiptRefund'];
export type RecentEvent = components['schemas']['RecentEvent'];
export type RecordedDuesPayment = components['schemas']['RecordedDuesPayment'];
export type RegionalOptions = components['schemas']['RegionalOptions'];
export type RegistrationDetail = components['schemas']['RegistrationDetail'];
export type RegistrationOptions = components['schemas']['RegistrationOptions'];
export type RegistrationRequest = components['schemas']['RegistrationRequest'];
export type RegistrationStatus = components['schemas']['RegistrationStatus'];
export type RejectionReason = components['schemas']['RejectionReason'];
export type ReportDetail = components['schemas']['ReportDetail'];
export type ReportReason = components['schemas']['ReportReason'];
export type ReportReceipt = components['schemas']['ReportReceipt'];
export type ReportRequest = components['schemas']['ReportRequest'];
export type ReportStatus = components['schemas']['ReportStatus'];
export type ReportSummary = components['schemas']['ReportSummary'];
export type ReportedMessage = components['schemas']['ReportedMessage'];
export type ReportedUser = components['schemas']['ReportedUser'];
export type Resolution = components['schemas']['Resolution'];
export type ResolutionRequest = components['schemas']['ResolutionRequest'];
export type Role = components['schemas']['Role'];
export type RowError = components['schemas']['RowError'];
export type SaleRestriction = components['schemas']['SaleRestriction'];
export type ScanBatch = components['schemas']['ScanBatch'];
export type ScanBatchResponse = components['schemas']['ScanBatchResponse'];
export type ScanResult = components['schemas']['ScanResult'];
export type SelectOption = components['schemas']['SelectOption'];
export type SendMessageFrame = components['schemas']['SendMessageFrame'];
export type SendRestriction = components['schemas']['SendRestriction'];
export type SessionInput = components['schemas']['SessionInput'];
export type SessionSummary = components['schemas']['SessionSummary'];
export type SetupStep = components['schemas']['SetupStep'];
export type SignInRequest = components['schemas']['SignInRequest'];
export type SignInResponse = components['schemas']['SignInResponse'];
export type SignOutRequest = components['schemas']['SignOutRequest'];
export type SignUpRequest = components['schemas']['SignUpRequest'];
export type SocketProtocol = components['schemas']['SocketProtocol'];
export type SpeakerDetail = components['schemas']['SpeakerDetail'];
export type SpeakerInput = components['schemas']['SpeakerInput'];
export type StaffAttendee = components['schemas']['StaffAttendee'];
export type StaffCancellation = components['schemas']['StaffCancellation'];
export type StaffEventDetail = components['schemas']['StaffEventDetail'];
export type StaffEventFilter = components['schemas']['StaffEventFilter'];
export type StaffEventSummary = components['schemas']['StaffEventSummary'];
export type StaffPostDetail = components['schemas']['StaffPostDetail'];
export type StaffPostSummary = components['schemas']['StaffPostSummary'];
export type StaffSpeaker = components['schemas']['StaffSpeaker'];
export type StaffTicketType = components['schemas']['StaffTicketType'];
export type StarredSessions = components['schemas']['StarredSessions'];
export type TermRequest = components['schemas']['TermRequest'];
export type TicketDetail = components['schemas']['TicketDetail'];
export type TicketInvoice = components['schemas']['TicketInvoice'];
export type TicketIssuance = components['schemas']['TicketIssuance'];
export type TicketListPage = components['schemas']['TicketListPage'];
export type TicketOffer = components['schemas']['TicketOffer'];
export type TicketOption = components['schemas']['TicketOption'];
export type TicketStatus = components['schemas']['TicketStatus'];
export type TicketTransfer = components['schemas']['TicketTransfer'];
export type TicketTypeAvailability = components['schemas']['TicketTypeAvailability'];
export type TicketTypeInput = components['schemas']['TicketTypeInput'];
export type TicketTypeSales = components['schemas']['TicketTypeSales'];
export type TierDetail = components['schemas']['TierDetail'];
export type TierInput = components['schemas']['TierInput'];
export type TierOffer = components['schemas']['TierOffer'];
export type TypingFrame = components['schemas']['TypingFrame'];
export type UnreadFrame = components['schemas']['UnreadFrame'];
export type UnreadState = components['schemas']['UnreadState'];
export type UnreadSummary = components['schemas']['UnreadSummary'];
export type UserProfile = components['schemas']['UserProfile'];
export type ViewerState = components['schemas']['ViewerState'];
export type WaitlistEntryDetail = components['schemas']['WaitlistEntryDetail'];
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  checkInTicket: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CheckinRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CheckinResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  synchronizeScans: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ScanBatch'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ScanBatchResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  undoCheckin: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CheckinTicket'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listCheckinEvents: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EventSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listChangedTickets: {
    parameters: {
      query?: {
        since?: number;
        cursor?: string | null;
      };
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TicketListPage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listCheckinConflicts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_CheckinConflict_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  describeSocket: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      426: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
      /** @description Default Response */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SocketProtocol'];
        };
      };
    };
  };
  getRegistrationOptions: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RegistrationOptions'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createRegistration: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegistrationRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RegistrationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getRegistration: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        registration_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RegistrationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelHold: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        registration_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  requestTicketInvoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        registration_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RegistrationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  joinWaitlist: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_type_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  leaveWaitlist: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_type_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listConversations: {
    parameters: {
      query?: {
        type?: components['schemas']['ConversationType'] | null;
        query?: string;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ConversationSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  openConversation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConversationRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getUnreadSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  markAllConversationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getConversation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  renameGroup: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['GroupNameRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  setConversationMuted: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MuteRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  addGroupMembers: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['GroupMembersRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  removeConversationMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listMessages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessagePage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listMessageChanges: {
    parameters: {
      query: {
        after: number;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessagePage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadChatImage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_uploadChatImage'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChatImage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteMessage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        message_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getMyTickets: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MyTickets'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listPastTicketEvents: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EventSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getEventTickets: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EventTickets'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  renameTicketHolder: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['HolderName'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TicketDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  transferTicket: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TicketTransfer'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TicketDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getHome: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Home'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listEvents: {
    parameters: {
      query?: {
        period?: components['schemas']['EventPeriod'];
        query?: string;
        tag?: string;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_EventListItem_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getEventTags: {
    parameters: {
      query: {
        period: components['schemas']['EventPeriod'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EventTags'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EventDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getAgenda: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agenda'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getStarredSessions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StarredSessions'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  starSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  unstarSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  searchDirectory: {
    parameters: {
      query?: {
        query?: string;
        interest?: string | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DirectoryEntry_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listFellowAttendees: {
    parameters: {
      query?: {
        query?: string;
        contactsOnly?: boolean;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ListedAttendee_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getAttendeeListing: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AttendeeListing'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateAttendeeListing: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AttendeeListingUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AttendeeListing'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadPublicImage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_uploadPublicImage'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PublicImage'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  registerDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_InboxNotification_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getInboxSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InboxSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  markAllNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  markNotificationRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        notification_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listPosts: {
    parameters: {
      query?: {
        kind?: components['schemas']['PostKind'] | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PostSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getPost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        post_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PostDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getProfile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UserProfile'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listConnections: {
    parameters: {
      query?: {
        query?: string;
        tag?: string | null;
        eventId?: string | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ConnectionDetail_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createConnection: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConnectionRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionDetail'];
        };
      };
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getContactOverview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ContactOverview'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listAttendedEvents: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EventSummary'][];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getConnection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteConnection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateConnection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConnectionUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getOrganization: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrganizationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: {
        erasesMessages?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_uploadPhoto'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePhoto: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateNotificationPreference: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        category: components['schemas']['NotificationCategory'];
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NotificationPreference'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getMembership: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json':
            components['schemas']['MembershipDetail'] | components['schemas']['NoMembership'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listTiers: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TierOffer_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  startFreeTerm: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TermRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json':
            components['schemas']['MembershipDetail'] | components['schemas']['NoMembership'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  requestDuesInvoice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TermRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json':
            components['schemas']['MembershipDetail'] | components['schemas']['NoMembership'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelOwnDuesInvoice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBlockedUsers: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PersonSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBlockedUserIds: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': string[];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  blockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  unblockUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  payRegistration: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        registration_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CardPayment'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RegistrationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  payMembership: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DuesCardPayment'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json':
            components['schemas']['MembershipDetail'] | components['schemas']['NoMembership'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelOwnTicket: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TicketDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventCancellation'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getReceipt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        payment_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Receipt'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  downloadReceipt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        payment_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  signUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignUpRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  signIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  requestLink: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LinkRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  previewLink: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LinkPreviewRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LinkPreview'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  verifyLink: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChallengeAnswer'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['SignOutRequest'] | null;
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  signOutEverywhere: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sendConfirmationCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  confirmIdentity: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['IdentityProof'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChange'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sendVerificationMail: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  requestEmailChange: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailChange'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelEmailChange: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  completeEmailChange: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChallengeAnswer'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  confirmSignUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  rejectSignUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getDeletionPreview: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeletionPreview'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getCard: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BusinessCard'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  resetCard: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BusinessCard'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listStaffTiers: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_TierDetail_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createTier: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TierInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TierDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateTier: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        tier_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TierInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TierDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteTier: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        tier_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createReport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReportRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportReceipt'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listReports: {
    parameters: {
      query?: {
        status?: components['schemas']['ReportStatus'];
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ReportDetail_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getReportSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReportSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  resolveReport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        report_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResolutionRequest'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  suspendUser: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  liftSuspension: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listMembers: {
    parameters: {
      query?: {
        query?: string;
        status?: components['schemas']['MemberFilter'] | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_MemberSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  addMember: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewMember'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  inviteMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateMembership: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MembershipUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  endMembership: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  recordDuesPayment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RecordedDuesPayment'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelMemberInvoice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  grantStaffRole: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  revokeStaffRole: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        user_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listAuditEntries: {
    parameters: {
      query?: {
        category?: components['schemas']['AuditCategory'] | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_AuditEntryDetail_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listStaffAttendees: {
    parameters: {
      query?: {
        query?: string;
        status?: components['schemas']['TicketStatus'] | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StaffAttendee_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  issueTicket: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TicketIssuance'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffAttendee'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelTicketsAsStaff: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        registration_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StaffCancellation'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sendEventAnnouncement: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventAnnouncement'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listOpenInvoices: {
    parameters: {
      query?: {
        query?: string;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_OpenInvoice_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listLedgerEntries: {
    parameters: {
      query?: {
        kind?: components['schemas']['LedgerFilter'] | null;
        query?: string;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_LedgerEntry_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  recordInvoicePayment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvoicePayment'];
      };
    };
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  markRefundReturned: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        refund_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getOrganizationSettings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrganizationSettings'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateOrganization: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OrganizationPatch'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrganizationSettings'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getRegionalOptions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RegionalOptions'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listStaffEvents: {
    parameters: {
      query?: {
        status?: components['schemas']['StaffEventFilter'];
        query?: string;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StaffEventSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createEvent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewEvent'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffEventDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getStaffEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffEventDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventUpdate'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffEventDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  publishEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  unpublishEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  duplicateEvent: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EventDuplication'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffEventDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createTicketType: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TicketTypeInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffTicketType'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateTicketType: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_type_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TicketTypeInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffTicketType'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteTicketType: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        ticket_type_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createAgendaSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateAgendaSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SessionInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionSummary'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteAgendaSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createSpeaker: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SpeakerInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffSpeaker'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getStaffSpeaker: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        speaker_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffSpeaker'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateSpeaker: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        speaker_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SpeakerInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffSpeaker'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteSpeaker: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        speaker_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadPresentation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        session_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['Body_uploadPresentation'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PresentationDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePresentation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        presentation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listStaffPosts: {
    parameters: {
      query?: {
        status?: components['schemas']['PostStatus'] | null;
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StaffPostSummary_'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createPost: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewPost'];
      };
    };
    responses: {
      /** @description Successful Response */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPostDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getStaffPost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        post_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPostDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updatePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        post_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PostInput'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPostDetail'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deletePost: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        post_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createMemberImport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportForm'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportReport'];
        };
      };
      /** @description Unprocessable Entity */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportErrorResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createAgendaImport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        event_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportForm'];
      };
    };
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportReport'];
        };
      };
      /** @description Unprocessable Entity */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ImportErrorResponse'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getDashboard: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dashboard'];
        };
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  dismissSetupChecklist: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Successful Response */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Client Error */
      '4XX': {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
