import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import IconButton from '../../../components/buttons/IconButton';
import Text from '../../../components/text/Text';
import {useReduceMotion} from '../../../hooks/useReduceMotion';
import {spacing} from '../../../theme';
import TicketCard from './TicketCard';

/** Shows one seat at a time, so that a scanner never sees two codes. */
export default function TicketPager({event, tickets, index, onIndexChange}) {
  const {width} = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const scrollViewRef = useRef(null);

  function scrollToIndex(nextIndex) {
    scrollViewRef.current.scrollTo({x: nextIndex * width, animated: !isMotionReduced});
  }

  function handleScroll({nativeEvent}) {
    onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)));
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={tickets.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={styles.pager}>
        {tickets.map(ticket => (
          <View key={ticket.id} style={[styles.page, {width}]}>
            <TicketCard event={event} ticket={ticket} />
          </View>
        ))}
      </ScrollView>
      {tickets.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon={ChevronLeftIcon}
            label="Previous ticket"
            disabled={index === 0}
            onPress={() => scrollToIndex(index - 1)}
          />
          <Text aria-live="polite" variant="captionStrong" color="onHeaderSecondary">
            Ticket {index + 1} of {tickets.length}
          </Text>
          <IconButton
            icon={ChevronRightIcon}
            label="Next ticket"
            disabled={index === tickets.length - 1}
            onPress={() => scrollToIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: {flexGrow: 0, marginHorizontal: -spacing.lg},
  page: {paddingHorizontal: spacing.lg},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
