import {useNavigation, useRoute} from '@react-navigation/native';
import {AnimatedFlashList} from '@shopify/flash-list';
import {useContext, useEffect, useMemo, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import {ScreenContext} from '../../../components/layout/ScreenContext';
import CardListItem from '../../../components/lists/CardListItem';
import ListCell from '../../../components/lists/ListCell';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {spacing} from '../../../theme';
import AgendaFilters from '../agenda/AgendaFilters';
import {useAgendaFilters} from '../agenda/useAgendaFilters';
import EventOverview from './EventOverview';
import {useToolbarHeight} from './EventToolbar';
import {PROGRAM_TABS, TAB_OPTIONS} from './programTabs';
import {isEventClosed} from './saleStatus';

const getItemId = item => item.id;
const isEmptyAgenda = agenda => agenda?.sessions.length === 0 && agenda.speakers.length === 0;

/** One virtualized list: the overview is its header, and the selected tab supplies its rows. */
export default function EventProgram({event, agendaQuery, onRefresh}) {
  const navigation = useNavigation();
  const {scrollsToAgenda} = useRoute().params;
  const {scrollOffset} = useContext(ScreenContext);
  const toolbarHeight = useToolbarHeight();
  const listRef = useRef(null);
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const tabsOffset = overviewHeight - toolbarHeight;
  const [refreshEvent, isRefreshing] = useAsyncAction(onRefresh);
  const [tabName, setTabName] = useState('agenda');

  const agenda = agendaQuery.currentData;
  const filters = useAgendaFilters(agenda?.sessions, event.timezone);
  const tab = PROGRAM_TABS[tabName];
  const items = agenda ? tab.getItems(agenda, filters) : [];
  const hasFilters = tabName === 'agenda' && agenda?.sessions.length > 0;
  // The empty tabs promise content, which an ended or cancelled event will not get.
  const hasTabs = !(isEventClosed(event, Date.now()) && isEmptyAgenda(agenda));
  const emptyState = hasFilters
    ? {title: 'No matching sessions', action: {label: 'Clear filters', onPress: filters.clearAll}}
    : tab.emptyState;

  // Without it, a shorter tab or search result would move the tabs and the search field.
  const minHeight = agenda?.sessions.length > 0 ? tabsOffset + listHeight : 0;

  const handleScroll = useMemo(
    () =>
      Animated.event([{nativeEvent: {contentOffset: {y: scrollOffset}}}], {useNativeDriver: true}),
    [scrollOffset],
  );

  useEffect(() => {
    if (scrollsToAgenda && hasFilters && tabsOffset > 0) {
      listRef.current.scrollToOffset({offset: tabsOffset});
      navigation.setParams({scrollsToAgenda: false});
    }
  }, [hasFilters, navigation, scrollsToAgenda, tabsOffset]);

  function measureOverview({nativeEvent}) {
    setOverviewHeight(nativeEvent.layout.height);
  }

  // Keeps the search field and its results above the keyboard.
  function scrollToTabs() {
    listRef.current.scrollToOffset({offset: tabsOffset});
  }

  return (
    <AnimatedFlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      CellRendererComponent={ListCell}
      getItemType={() => tabName}
      renderItem={({item, index}) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {tab.renderRow(item, event, filters)}
        </CardListItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <EventOverview event={event} agenda={agenda} onLayout={measureOverview} />
          {hasTabs && (
            <SegmentedControl options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
          )}
          {hasFilters && (
            <AgendaFilters event={event} filters={filters} onSearchFocus={scrollToTabs} />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary query={agendaQuery} skeleton={<ListSkeleton isInline rowCount={3} />}>
          {() => hasTabs && <EmptyState {...emptyState} />}
        </QueryBoundary>
      }
      refreshing={isRefreshing}
      onRefresh={refreshEvent}
      progressViewOffset={toolbarHeight}
      onLayout={({nativeEvent}) => setListHeight(nativeEvent.layout.height)}
      onScroll={handleScroll}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[styles.content, {minHeight}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
