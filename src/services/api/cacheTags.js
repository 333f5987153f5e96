/**
 * A query provides its router's OpenAPI tag, and a mutation invalidates its own router's tag. This
 * maps a mutation's tag to the other tags whose data it also changes.
 */
export const DEPENDENT_TAGS = {
  accounts: ['home', 'events', 'connections', 'directory', 'memberships'],
  blocks: ['connections', 'directory', 'messaging'],
  checkin: ['dashboard', 'events', 'registrations'],
  connections: ['home'],
  events: ['agenda', 'audit', 'checkin', 'dashboard', 'messaging', 'registrations'],
  memberships: [
    'accounts',
    'audit',
    'dashboard',
    'directory',
    'home',
    'news',
    'payments',
    'registrations',
  ],
  moderation: ['audit', 'directory', 'memberships'],
  news: ['home'],
  organization: ['audit', 'dashboard', 'events', 'memberships', 'registrations'],
  payments: ['accounts', 'audit', 'dashboard', 'events', 'memberships', 'registrations'],
  registrations: ['audit', 'checkin', 'dashboard', 'events', 'home', 'messaging', 'payments'],
};
