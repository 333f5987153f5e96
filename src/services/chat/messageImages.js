// Chat images need the bearer token, so they are downloaded to files, which also serve offline.
import {selectCacheDirectory} from '../../store/sessionSlice';
import {loadCachedFile} from '../api/transfers';

function getConversationDirectory(conversationId) {
  return `chat-images/${conversationId}`;
}

function getMessageDirectory(message) {
  return `${getConversationDirectory(message.conversationId)}/${message.id}`;
}

function deleteCachedPath(path) {
  return (dispatch, getState, {fileSystem}) =>
    fileSystem.deletePath(`${selectCacheDirectory(getState())}/${path}`);
}

/** Resolves with a file URI. `variant` is 'thumbnail' or 'full'. */
export function loadMessageImage(message, variant) {
  return (dispatch, getState, {fileSystem}) => {
    if (message.image.outboxPath) {
      return fileSystem.getFileUri(message.image.outboxPath);
    }
    const url = `${message.imageUrl}?variant=${variant}`;
    return dispatch(loadCachedFile({url, path: `${getMessageDirectory(message)}/${variant}.jpg`}));
  };
}

export function deleteMessageImages(message) {
  return deleteCachedPath(getMessageDirectory(message));
}

export function deleteConversationImages(conversationId) {
  return deleteCachedPath(getConversationDirectory(conversationId));
}
