import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { now } from '../../../services/backend';
import { colors, shadow, space, touchSize } from '../../../theme';
import Button from '../../layout/button';
import IconButton from '../../layout/iconButton';
import ListCell from '../../layout/listCell';
import { useChat } from '../hooks/useChat';
import { useListPosition } from '../hooks/useListPosition';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { rowsOf } from '../utils/rows';
import MessageRow from './messageRow';
import PhotoViewer from './photoViewer';
import StrangerCard from './strangerCard';
import TypingBubble from './typingBubble';

const FROM_THE_END = { startRenderingFromBottom: true };
const keyOf = (row) => row.key;
const typeOf = (row) => row.message.kind;

function Edge({ hasMore, failure, onRetry, style }) {
  const { t } = useTranslation();
  if (!hasMore) return null;
  return (
    <View style={[styles.edge, style]}>
      {failure ? (
        <Button compact variant="quiet" title={t('chat.loadFailed')} onPress={onRetry} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

export default function MessageList({ thread, view, queued, onReport }) {
  const { t } = useTranslation();
  const { accountId } = useChat();
  const [viewedPhoto, viewPhoto] = useState(null);
  const openMenu = useMessageMenu(thread, onReport);
  const rows = useMemo(
    () => rowsOf({ view, queued, accountId, now: now() }),
    [view, queued, accountId],
  );
  const { listProps, showsJump, keepAtEnd } = useListPosition(thread, view, rows);
  const { member, conversation, sought, hasOlder, hasNewer, pagingFailure } = view;
  const showsStranger = member && conversation?.request === 'incoming' && !hasOlder;

  const renderItem = useCallback(
    ({ item: { key, ...row } }) => (
      <MessageRow
        {...row}
        member={member}
        sought={sought && !sought.isUnread && sought.seq === row.message.seq ? sought : null}
        onMenu={openMenu}
        onSeek={thread.seek}
        onViewPhoto={viewPhoto}
        onReport={onReport}
      />
    ),
    [member, sought, openMenu, thread, onReport],
  );

  return (
    <View style={styles.fill} onLayout={keepAtEnd}>
      <FlashList
        key={view.jumps}
        testID="messages"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={FROM_THE_END}
        ListHeaderComponent={
          showsStranger ? (
            <StrangerCard member={member} />
          ) : (
            <Edge
              hasMore={hasOlder}
              failure={pagingFailure}
              onRetry={thread.showOlder}
              style={styles.overFirstRow}
            />
          )
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          <View style={styles.bottom}>
            <Edge hasMore={hasNewer} failure={pagingFailure} onRetry={thread.showNewer} />
            {!hasNewer && <TypingBubble thread={thread} member={member} />}
          </View>
        }
        onStartReached={() => hasOlder && thread.showOlder()}
        onStartReachedThreshold={1}
        onEndReached={() => hasNewer && !pagingFailure && thread.showNewer()}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="never"
        {...listProps}
      />
      {showsJump && (
        <IconButton
          icon="chevron-down"
          label={t('chat.jumpToLatest')}
          color="primary"
          count={view.unseen}
          style={styles.jump}
          onPress={thread.showLatest}
        />
      )}
      {viewedPhoto && <PhotoViewer url={viewedPhoto} onClose={() => viewPhoto(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1 },
  // A header with a height would be replaced on screen by rows not yet measured, and the list would jump.
  overFirstRow: { position: 'absolute', top: space.sm },
  bottom: { paddingBottom: space.md },
  edge: {
    alignSelf: 'center',
    justifyContent: 'center',
    minWidth: touchSize,
    height: touchSize,
    borderRadius: touchSize / 2,
    backgroundColor: colors.card,
    ...shadow,
  },
  jump: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadow,
  },
});
