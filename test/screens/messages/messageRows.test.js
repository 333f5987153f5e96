import {buildMessageRows} from '../../../src/screens/messages/conversation/messageRows';
import {createMessage} from '../../support/chatFactories';
import {createAccount} from '../../support/factories';

const currentUser = createAccount();

function getRowValues(propertyName, messageFields, options) {
  const messages = messageFields.map((fields, index) =>
    createMessage({sequenceNumber: index + 1, ...fields}),
  );
  const rows = buildMessageRows({
    messages,
    pendingMessages: [],
    currentUserId: currentUser.id,
    ...options,
  });
  return rows.map(row => row[propertyName]);
}

test('a separator starts each day and follows a pause of over an hour', () => {
  const times = ['2026-03-09T23:50', '2026-03-09T23:55', '2026-03-10T00:05', '2026-03-10T01:06'];

  const values = getRowValues(
    'hasSeparator',
    times.map(sentAt => ({sentAt})),
  );

  expect(values).toEqual([true, false, true, true]);
});

test('the unread marker skips the user’s own messages', () => {
  const unreadRange = {lastReadSequenceNumber: 1, lastSequenceNumber: 3};

  const values = getRowValues('isFirstUnread', [{}, {sender: currentUser}, {}], {unreadRange});

  expect(values).toEqual([false, false, true]);
});

test('a message that arrives in the open conversation gets no unread marker', () => {
  const unreadRange = {lastReadSequenceNumber: 1, lastSequenceNumber: 1};

  expect(getRowValues('isFirstUnread', [{}, {}], {unreadRange})).toEqual([false, false]);
});

test('only the last read and the last sent message show a status', () => {
  const peerReadMarker = {lastReadSequenceNumber: 2, lastReadAt: '2026-03-09T14:05:00Z'};

  const values = getRowValues('status', Array(4).fill({sender: currentUser}), {peerReadMarker});

  expect(values).toEqual([undefined, 'read', undefined, 'sent']);
});
