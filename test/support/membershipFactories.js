export function createTier(overrides) {
  return {
    id: 'tier-1',
    name: 'Fellow',
    priceCents: 18000,
    currency: 'USD',
    benefits: [
      {id: 'benefit-1', icon: 'building', title: 'Partner lounges', description: 'Show your card'},
    ],
    nextExpiryDate: '2098-03-15',
    ...overrides,
  };
}

/** Expires 20 days after its `statusDate`, which is far ahead so that the real clock has no effect. */
export function createMembership(overrides) {
  const {id: tierId, name: tier, priceCents, currency, benefits} = createTier();
  return {
    id: 'membership-1',
    userId: 'user-1',
    name: 'Amara Okafor',
    organizationName: 'Society of Finance Professionals',
    memberNumber: '004218',
    tier,
    tierId,
    priceCents,
    currency,
    benefits,
    status: 'active',
    statusDate: '2097-03-15',
    startDate: '2095-04-04',
    renewalStartDate: '2097-02-03',
    expiryDate: '2097-04-04',
    graceEndDate: '2097-05-04',
    nextExpiryDate: '2098-04-04',
    timezone: 'America/New_York',
    verificationUrl: 'https://lapel.example.org/memberships/token',
    invoice: null,
    payments: [],
    ...overrides,
  };
}
