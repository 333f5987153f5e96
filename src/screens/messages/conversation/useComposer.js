import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {queueMessage} from '../../../services/chat/messageOutbox';
import {sendFrame} from '../../../services/chat/socketActions';
import {useServices} from '../../../services/ServicesContext';
import {SECOND_MS} from '../../../utils/dates';
import {countCodePoints} from '../../../utils/text';
import {useDraft} from './useDraft';

export const MAX_BODY_LENGTH = 2000;
const TYPING_INTERVAL_MS = 3 * SECOND_MS;

export function useComposer(conversationId) {
  const dispatch = useDispatch();
  const {compressor} = useServices();
  const [text, setText] = useDraft(conversationId);
  const [imageFile, setImageFile] = useState(null);
  const lastTypingTimeRef = useRef(0);
  const body = text.trim();
  const bodyLength = countCodePoints(body);

  function changeText(newText) {
    setText(newText);
    if (newText && Date.now() - lastTypingTimeRef.current > TYPING_INTERVAL_MS) {
      lastTypingTimeRef.current = Date.now();
      dispatch(sendFrame({type: 'typing', conversationId}));
    }
  }

  const [attachImage, isCompressing] = useAsyncAction(async file =>
    setImageFile(await compressor.compressImage(file)),
  );

  const [sendMessage, isQueuing] = useAsyncAction(async () => {
    await dispatch(queueMessage({conversationId, body, imageFile}));
    setText('');
    setImageFile(null);
    lastTypingTimeRef.current = 0;
  });

  const hasContent = bodyLength > 0 || imageFile !== null;
  return {
    text,
    bodyLength,
    imageFile,
    isCompressing,
    canSend: hasContent && bodyLength <= MAX_BODY_LENGTH && !isCompressing && !isQueuing,
    changeText,
    attachImage,
    removeImage: () => setImageFile(null),
    sendMessage,
  };
}
