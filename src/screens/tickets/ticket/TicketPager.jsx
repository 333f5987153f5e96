import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import IconButton from '../../../components/buttons/IconButton';
import {useReduceMotion} from '../../../hooks/useReduceMotion';
import {radii, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import TicketCard from './TicketCard';

/** Shows one seat at a time, so that a scanner never sees two codes. */
export default function TicketPager({event, tickets, index, onIndexChange}) {
  const {colors} = useTheme();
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
          <View
            accessible
            role="img"
            aria-label={`Ticket ${index + 1} of ${tickets.length}`}
            aria-live="polite"
            style={styles.dots}>
            {tickets.map(({id}, dotIndex) => (
              <View
                key={id}
                style={[
                  styles.dot,
                  {backgroundColor: colors.onHeader},
                  dotIndex !== index && styles.inactiveDot,
                ]}
              />
            ))}
          </View>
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
  dots: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  dot: {width: 8, height: 8, borderRadius: radii.pill},
  inactiveDot: {opacity: 0.35},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
