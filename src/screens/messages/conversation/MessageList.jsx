import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import TextButton from '../../../components/buttons/TextButton';
import ListCell from '../../../components/lists/ListCell';
import {sizes, spacing} from '../../../theme';
import LatestMessageButton from './LatestMessageButton';
import MessageMenu from './MessageMenu';
import MessageRow from './MessageRow';
import {getMessageKey} from './messageRows';
import {useMessageScroll} from './useMessageScroll';
import {useOlderMessages} from './useOlderMessages';

const getRowKey = row => getMessageKey(row.message);
const getRowType = row => (row.message.image ? 'image' : 'text');

/** `rows` come from `buildMessageRows`. */
export default function MessageList({
  conversationId,
  rows,
  olderCursor,
  isUnreadRangeKnown,
  showsSenders,
}) {
  const {listProps, isFarFromEnd, scrollToEnd} = useMessageScroll(rows, isUnreadRangeKnown);
  const {status, loadOlderPage} = useOlderMessages(conversationId, olderCursor);
  const [menu, setMenu] = useState({isVisible: false, message: null});

  const openMenu = useCallback(message => setMenu({isVisible: true, message}), []);
  // An unsent message can be delivered while its menu is open, which changes its actions.
  const menuRow = menu.message && rows.find(row => getRowKey(row) === getMessageKey(menu.message));
  const renderRow = useCallback(
    ({item}) => <MessageRow {...item} showsSender={showsSenders} onOpenMenu={openMenu} />,
    [openMenu, showsSenders],
  );

  return (
    <>
      <FlashList
        // A mounted list ignores its initial index, and `scrollToIndex` loses to its autoscroll.
        key={listProps.initialScrollIndex}
        {...listProps}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          <View style={styles.header}>
            {Boolean(olderCursor) && (
              <TextButton
                label={status === 'failed' ? 'Retry earlier messages' : 'Show earlier messages'}
                isBusy={status === 'loading'}
                onPress={loadOlderPage}
              />
            )}
          </View>
        }
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarFromEnd && <LatestMessageButton rows={rows} onPress={scrollToEnd} />}
      {menu.message && (
        <MessageMenu
          message={menuRow?.message ?? menu.message}
          isVisible={menu.isVisible}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  // The height is constant, so that reaching the oldest page does not move the rows.
  header: {height: sizes.touchTarget, alignItems: 'center'},
});
