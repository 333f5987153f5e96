import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {startChatServer} from '../standIns/startChatServer';
import {renderApp} from './renderApp';

const STARTUP_TIMEOUT_MS = 60_000;

/** Waits until the app has applied the refetch that follows `auth:success`. */
async function waitUntilConnected({server, services}) {
  await waitFor(
    () => {
      for (const [route, endpointName] of [
        ['GET /conversations', 'listConversations'],
        ['GET /conversations/unread', 'getUnreadSummary'],
      ]) {
        const writes = services.storage.setItem.mock.calls.filter(([key]) =>
          key.includes(endpointName),
        );
        expect(writes.length).toBeGreaterThanOrEqual(Math.max(server.getRequests(route).length, 2));
      }
    },
    {timeout: STARTUP_TIMEOUT_MS},
  );
}

/** Opens the Messages tab with `conversations`, and returns the chat server. */
export async function renderConversationList(environment, conversations) {
  const chatServer = startChatServer(environment.server, conversations);
  await renderApp(environment);
  await waitUntilConnected(environment);
  await userEvent.press(screen.getByText('Messages'));
  return chatServer;
}

/** Opens `conversation`, with a message for each of `messageFields`, and returns the chat server. */
export async function renderConversation(environment, conversation, messageFields = []) {
  const chatServer = startChatServer(environment.server, [conversation]);
  messageFields.forEach(fields => chatServer.addMessage(fields));
  await renderApp(environment, {path: `/conversations/${conversation.id}`});
  await waitUntilConnected(environment);
  return chatServer;
}
