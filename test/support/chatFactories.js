import {createPerson} from './factories';

export function createConversation(overrides) {
  return {
    id: 'conversation-1',
    type: 'direct',
    name: null,
    eventId: null,
    memberIds: ['user-1', 'user-2'],
    peer: createPerson(),
    lastMessage: null,
    lastMessageAt: '2026-03-09T14:00:00Z',
    isMuted: false,
    unreadCount: 0,
    lastSequenceNumber: 0,
    lastReadSequenceNumber: 0,
    ownerId: 'user-1',
    memberCount: 2,
    members: [],
    peerReadMarker: null,
    sendRestriction: null,
    ...overrides,
  };
}

export function createGroup(overrides) {
  return createConversation({
    id: 'group-1',
    type: 'group',
    name: 'Mentoring committee',
    peer: null,
    members: [createPerson({id: 'user-1', name: 'Amara Okafor'}), createPerson()],
    ...overrides,
  });
}

export function createMessage({sequenceNumber = 1, sender = createPerson(), ...overrides} = {}) {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: 'conversation-1',
    senderId: sender.id,
    sender,
    clientMessageId: `client-${sequenceNumber}`,
    sequenceNumber,
    updatedSequenceNumber: sequenceNumber,
    body: `Message ${sequenceNumber}`,
    image: null,
    imageUrl: null,
    sentAt: '2026-03-09T14:00:00Z',
    deleted: false,
    ...overrides,
  };
}
