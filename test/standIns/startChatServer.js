import {WebSocketServer} from 'ws';

import {createMessage} from '../support/chatFactories';
import {createPage, createPerson} from '../support/factories';

/**
 * Adds `/ws` to a result of `startApiServer`. It broadcasts each message to the members of its
 * conversation, and serves the same messages over HTTP. A user's token is `token-of-<user id>`.
 */
export function startChatServer(apiServer, conversations) {
  const socketServer = new WebSocketServer({server: apiServer.httpServer, path: '/ws'});
  const userIdsBySocket = new Map();
  const messages = [];
  const receivedFrames = [];
  const readNumbersByConversationId = new Map();
  let errorFields = null;

  const listMessages = id => messages.filter(message => message.conversationId === id);

  /** Every message after the read marker counts, regardless of its sender. */
  function getUnreadState(conversationId) {
    const lastSequenceNumber = listMessages(conversationId).length;
    const lastReadSequenceNumber = readNumbersByConversationId.get(conversationId) ?? 0;
    const unreadCount = lastSequenceNumber - lastReadSequenceNumber;
    return {lastSequenceNumber, lastReadSequenceNumber, unreadCount};
  }

  function broadcastFrame(frame, userIds = [...userIdsBySocket.values()]) {
    for (const socket of socketServer.clients) {
      if (userIds.includes(userIdsBySocket.get(socket))) {
        socket.send(JSON.stringify(frame));
      }
    }
  }

  function addMessage({conversationId = conversations[0].id, ...fields} = {}) {
    const {type, name, isMuted, memberIds} = conversations.find(({id}) => id === conversationId);
    const sequenceNumber = listMessages(conversationId).length + 1;
    const message = createMessage({conversationId, sequenceNumber, ...fields});
    messages.push(message);
    broadcastFrame(
      {type: 'message:new', message, conversationType: type, conversationName: name, isMuted},
      memberIds,
    );
    return message;
  }

  function handleFrame(socket, frame) {
    const {type, token, ...fields} = frame;
    receivedFrames.push(frame);
    if (type === 'auth') {
      userIdsBySocket.set(socket, token.replace('token-of-', ''));
      socket.send(JSON.stringify({type: 'auth:success'}));
    } else if (type === 'ping') {
      socket.send(JSON.stringify({type: 'pong'}));
    } else if (type === 'read') {
      const {conversationId, sequenceNumber} = frame;
      readNumbersByConversationId.set(conversationId, sequenceNumber);
      socket.send(
        JSON.stringify({type: 'unread', conversationId, ...getUnreadState(conversationId)}),
      );
    } else if (type === 'message:send' && errorFields) {
      socket.send(
        JSON.stringify({type: 'error', clientMessageId: frame.clientMessageId, ...errorFields}),
      );
    } else if (type === 'message:send') {
      addMessage({...fields, sender: createPerson({id: userIdsBySocket.get(socket)})});
    }
  }

  function createMessageReply(conversation, items, limit) {
    const body = {
      ...createPage(items.slice(0, limit), items.length > limit ? 'next' : null),
      updatedSequenceNumber: listMessages(conversation.id).length,
      lastReadSequenceNumber: conversation.lastReadSequenceNumber,
      hiddenSenderIds: [],
    };
    return {body};
  }

  /** The conversation with the latest message comes first. */
  function listSummaries() {
    const getRecency = ({id}) => messages.findLastIndex(message => message.conversationId === id);
    return conversations
      .map(conversation => {
        const message = listMessages(conversation.id).at(-1);
        const changes = message && {
          lastMessage: {...message, senderName: message.sender.name},
          ...getUnreadState(conversation.id),
        };
        return {...conversation, ...changes};
      })
      .sort((left, right) => getRecency(right) - getRecency(left));
  }

  socketServer.on('connection', socket =>
    socket.on('message', data => handleFrame(socket, JSON.parse(data))),
  );
  apiServer.setHandler('GET /conversations', () => ({body: createPage(listSummaries())}));
  apiServer.setHandler('GET /conversations/unread', () => ({
    body: {conversations: listSummaries().filter(item => item.unreadCount && !item.isMuted)},
  }));
  for (const conversation of conversations) {
    const route = `GET /conversations/${conversation.id}`;
    apiServer.setResponse(route, conversation);
    apiServer.setHandler(`${route}/messages`, ({params}) =>
      createMessageReply(conversation, listMessages(conversation.id).reverse(), params.limit),
    );
    apiServer.setHandler(`${route}/message-changes`, ({params}) =>
      createMessageReply(
        conversation,
        listMessages(conversation.id).slice(params.after),
        params.limit,
      ),
    );
  }

  return {
    addMessage,
    broadcastFrame,
    getBodies: () => messages.map(message => message.body),
    getFrames: type => receivedFrames.filter(frame => frame.type === type),
    /** Answers each `message:send` with an error of `{status, code, message}`, until set to null. */
    setSendError(fields) {
      errorFields = fields;
    },
    dropSockets: () => socketServer.clients.forEach(socket => socket.terminate()),
  };
}
