// Committed rows with valid defaults. `overrides` sets columns, by their camelCase names.
import {randomBytes} from 'node:crypto';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

export const PASSWORD = 'correct horse battery';
// The server's hash of PASSWORD, at bcrypt's lowest cost.
const PASSWORD_HASH = '$2b$04$xks0zsnpznYy97zaJP9Z1OCukC0UeJyZWCwf7gfvM4NwNWWBAv47e';

let lastSerialNumber = 0;

function allocateSerialNumber() {
  lastSerialNumber += 1;
  return lastSerialNumber;
}

export function getInstantInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS);
}

/** Returns 'YYYY-MM-DD' in UTC, the organization's default time zone. */
export function getDateInDays(dayCount) {
  return getInstantInDays(dayCount).toISOString().slice(0, 10);
}

export function createAttendee(db, overrides) {
  return db.insertRow('users', {
    email: `user${allocateSerialNumber()}@example.org`,
    name: 'Noor Haddad',
    passwordHash: PASSWORD_HASH,
    isEmailVerified: true,
    isClaimed: true,
    ...overrides,
  });
}

export function createStaff(db, overrides) {
  return createAttendee(db, {name: 'Grace Lindqvist', hasStaffRole: true, ...overrides});
}

export function createTier(db, overrides) {
  return db.insertRow('membership_tiers', {
    name: `Tier ${allocateSerialNumber()}`,
    priceCents: 18000,
    currency: 'USD',
    ...overrides,
  });
}

/** Resolves with a user who is visible in the directory, and whose `membership` is included. */
export async function createMember(db, {expiresInDays = 200, tier, ...overrides} = {}) {
  const user = await createAttendee(db, {
    name: 'Amara Okafor',
    directoryVisible: true,
    ...overrides,
  });
  const membership = await db.insertRow('memberships', {
    userId: user.id,
    tierId: (tier ?? (await createTier(db))).id,
    memberNumber: `9${String(allocateSerialNumber()).padStart(5, '0')}`,
    startDate: getDateInDays(expiresInDays - 365),
    expiryDate: getDateInDays(expiresInDays),
  });
  return {...user, membership};
}

export function createEvent(db, {startsAt = getInstantInDays(30), ...overrides} = {}) {
  return db.insertRow('events', {
    title: 'Annual Summit',
    startsAt,
    endsAt: new Date(new Date(startsAt).getTime() + 8 * HOUR_MS),
    timezone: 'America/New_York',
    venueName: 'Harbor Convention Center',
    venueAddress: '200 Pier Avenue',
    published: true,
    ...overrides,
  });
}

export function createTicketType(db, event, overrides) {
  return db.insertRow('ticket_types', {
    eventId: event.id,
    name: 'General admission',
    priceCents: 24900,
    currency: 'USD',
    capacity: 100,
    ...overrides,
  });
}

/** Creates the one seat of a confirmed registration of `user`, in a free ticket type of its own. */
export async function createTicket(db, user, event, overrides) {
  const ticketType = await createTicketType(db, event, {priceCents: 0, sold: 1});
  const registration = await db.insertRow('registrations', {
    eventId: event.id,
    userId: user.id,
    ticketTypeId: ticketType.id,
    quantity: 1,
    totalCents: 0,
    currency: ticketType.currency,
    status: 'confirmed',
  });
  return db.insertRow('tickets', {
    registrationId: registration.id,
    eventId: event.id,
    seatNumber: 1,
    ticketCode: randomBytes(6).toString('hex').toUpperCase(),
    status: 'confirmed',
    holderUserId: user.id,
    holderName: user.name,
    holderEmail: user.email,
    ...overrides,
  });
}

export function createConnection(db, owner, contact, overrides) {
  return db.insertRow('connections', {ownerId: owner.id, contactUserId: contact.id, ...overrides});
}

export function createPost(db, overrides) {
  return db.insertRow('posts', {
    kind: 'announcement',
    audience: 'everyone',
    title: 'Board elections open Monday',
    body: 'Voting closes on **Friday**.',
    publishedAt: new Date(),
    ...overrides,
  });
}
