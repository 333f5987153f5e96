import {StyleSheet} from 'react-native';

import EventCover from '../../components/graphics/EventCover';
import {radii, sizes} from '../../theme';

export default function EventThumbnail({event}) {
  return <EventCover event={event} isThumbnail style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.field},
});
