import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState} from 'react';
import {ActivityIndicator, RefreshControl, StyleSheet, View} from 'react-native';

import {useContentBottomInset} from '../../hooks/useContentBottomInset';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {hasBlockingError} from '../../utils/errors';
import TextButton from '../buttons/TextButton';
import ErrorState from '../feedback/ErrorState';
import ListSkeleton from '../skeletons/ListSkeleton';
import CardListItem from './CardListItem';
import ListCell from './ListCell';

const getItemId = item => item.id;

/**
 * The scrolling body of a Screen for an infinite `query`, with its loading, empty and error states.
 * `renderItem(item, index)` returns a row of one shared card, or with `variant="cards"` a card.
 * The previous items stay visible while a changed search or filter loads.
 */
export default function PagedList({
  query,
  renderItem,
  header,
  emptyState,
  skeleton = <ListSkeleton isInline />,
  variant = 'rows',
  ...listProps
}) {
  const {colors} = useTheme();
  const paddingBottom = useContentBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(query);

  const pages = hasBlockingError(query) ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  const renderCell = useCallback(
    ({item, index}) =>
      variant === 'cards' ? (
        <View style={styles.card}>{renderItem(item, index)}</View>
      ) : (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item, index)}
        </CardListItem>
      ),
    [items.length, renderItem, variant],
  );

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (hasBlockingError(query)) {
      return (
        <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />
      );
    }
    return query.currentData ? emptyState : skeleton;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return (
        <ActivityIndicator
          aria-label="Loading more"
          color={colors.textSecondary}
          style={styles.footer}
        />
      );
    }
    return query.hasNextPage && items.length > 0 ? (
      <TextButton label="Show more" onPress={loadNextPage} style={styles.footer} />
    ) : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      CellRendererComponent={ListCell}
      renderItem={renderCell}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, an item added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.textSecondary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={[styles.content, {paddingBottom}]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  header: {gap: spacing.md, marginBottom: spacing.md},
  card: {paddingBottom: spacing.md},
  footer: {alignSelf: 'center', marginTop: spacing.md},
});
