export function createPage(items, nextCursor = null) {
  return {items, nextCursor};
}

export function createPerson(overrides) {
  return {
    id: 'user-2',
    name: 'Tomás Reyes',
    title: 'VP Finance',
    company: 'Solano Logistics',
    photoUrl: null,
    thumbnailUrl: null,
    ...overrides,
  };
}

export function createAccount(overrides) {
  return {
    ...createPerson({
      id: 'user-1',
      name: 'Amara Okafor',
      title: 'Head of Treasury',
      company: 'Brightwater Energy',
    }),
    email: 'okafor@example.org',
    isEmailVerified: true,
    pendingEmail: null,
    hasPassword: true,
    hasAcceptedTerms: true,
    needsProfileSetup: false,
    needsSignUpReview: false,
    sessionId: 'session-1',
    isIdentityConfirmed: false,
    bio: null,
    phone: null,
    interests: ['finance'],
    directoryVisible: true,
    sharesContactDetails: false,
    mutedCategories: [],
    role: 'member',
    isMember: true,
    createdAt: '2026-01-05T10:00:00Z',
    ...overrides,
  };
}

export function createOrganization(overrides) {
  return {
    name: 'Society of Finance Professionals',
    logoUrl: null,
    timezone: 'America/New_York',
    currency: 'USD',
    supportEmail: 'office@example.org',
    termsUrl: null,
    privacyUrl: null,
    interestTags: ['finance', 'risk', 'audit'],
    publicUrl: 'https://lapel.example.org',
    acceptsCards: true,
    acceptsInvoices: false,
    ...overrides,
  };
}

export function createPost(overrides) {
  return {
    id: 'post-1',
    kind: 'announcement',
    audience: 'everyone',
    title: 'Board elections open Monday',
    body: 'Voting closes on Friday.',
    publishedAt: '2026-03-09T14:00:00Z',
    ...overrides,
  };
}
