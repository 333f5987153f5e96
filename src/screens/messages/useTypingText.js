import {useSelector} from 'react-redux';

import {selectTypingNames} from '../../store/chatSlice';
import {formatTyping} from './conversationText';

/** Returns null while nobody is typing. */
export function useTypingText({id, type}) {
  return useSelector(state => formatTyping(type, selectTypingNames(state, id)));
}
