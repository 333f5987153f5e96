import {formatPreview} from '../../../src/screens/messages/conversationText';

test.each([
  ['Tomás Reyes', 'Tomás: See you'],
  ['Deleted user', 'Deleted user: See you'],
])('a group’s preview of a message from %s is "%s"', (senderName, expectedText) => {
  const lastMessage = {senderId: 'user-2', senderName, body: 'See you'};

  expect(formatPreview({type: 'group', lastMessage}, 'user-1')).toBe(expectedText);
});
