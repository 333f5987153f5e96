import {useCallback} from 'react';

import Avatar from '../../../components/graphics/Avatar';
import {useThunkResult} from '../../../hooks/useThunkResult';
import {loadCachedFile} from '../../../services/api/transfers';
import {getPhotoFile} from './eventFiles';

function CachedAvatar({eventId, speaker: {id, name, thumbnailUrl}, size}) {
  const createThunk = useCallback(
    () => loadCachedFile(getPhotoFile(eventId, thumbnailUrl)),
    [eventId, thumbnailUrl],
  );
  const {data: photoUrl} = useThunkResult(createThunk);

  return <Avatar person={{id, name, photoUrl}} size={size} />;
}

/** An Avatar whose photo comes from the event's file cache, so that it also shows offline. */
export default function SpeakerAvatar({eventId, speaker, size}) {
  return speaker.thumbnailUrl ? (
    <CachedAvatar eventId={eventId} speaker={speaker} size={size} />
  ) : (
    <Avatar person={speaker} size={size} />
  );
}
