import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '#rules/time.js';
import { colors, space } from '../../../theme';
import Text from '../../layout/text';
import Portrait from '../../people/portrait';
import { nameOf } from '../utils/words';
import Bubble from './bubble';
import Caution from './caution';
import { DayMark, UnreadMark } from './dividers';
import NotSent from './notSent';
import Quote from './quote';
import Reactions from './reactions';
import Receipt from './receipt';

const PORTRAIT = 32;
const HIGHLIGHT_TIME = 2 * SECOND;

function useHighlight(sought) {
  const [faded, setFaded] = useState(null);
  useEffect(() => {
    if (!sought) return;
    const timer = setTimeout(setFaded, HIGHLIGHT_TIME, sought);
    return () => clearTimeout(timer);
  }, [sought]);
  return Boolean(sought) && sought !== faded;
}

function Message({ member, startsBurst, onSeek, onReport, ...row }) {
  const { message, entry, isMine } = row;
  const { replyTo, reactions, caution, seq } = message;
  const openMenu = () => row.onMenu(message, entry);
  return (
    <View style={styles.message}>
      {!isMine && (
        <View style={styles.portrait}>
          {startsBurst && <Portrait member={member} size={PORTRAIT} />}
        </View>
      )}
      <View style={[styles.parts, isMine && styles.myParts]}>
        {replyTo && <Quote quote={replyTo} member={member} onPress={() => onSeek(replyTo.seq)} />}
        <View style={[styles.line, isMine && styles.myLine]}>
          <Bubble {...row} hasTail={startsBurst} onMenu={openMenu} />
          <Receipt {...row} />
        </View>
        {reactions.length > 0 && (
          <Reactions reactions={reactions} member={member} onPress={openMenu} />
        )}
        {entry?.failure && <NotSent entry={entry} />}
        {Boolean(caution) && (
          <Caution kind={caution} onReport={() => onReport({ seq, block: true })} />
        )}
      </View>
    </View>
  );
}

function MessageRow({ day, startsUnread, sought, ...row }) {
  const { t } = useTranslation();
  const isHighlighted = useHighlight(sought);
  const { message, isMine, member, startsBurst } = row;
  return (
    <View>
      {day && <DayMark day={day} />}
      {startsUnread && <UnreadMark />}
      <View
        testID="message"
        style={[styles.row, startsBurst && styles.apart, isHighlighted && styles.highlighted]}
      >
        {message.kind === 'unsent' ? (
          <Text variant="caption" color="muted" center style={styles.unsent}>
            {t(isMine ? 'chat.youUnsent' : 'chat.theyUnsent', { nickname: nameOf(member) })}
          </Text>
        ) : (
          <Message {...row} />
        )}
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: 2 },
  apart: { marginTop: space.sm },
  highlighted: { backgroundColor: colors.tint },
  unsent: { paddingVertical: space.xs },
  message: { flexDirection: 'row', gap: space.sm },
  portrait: { width: PORTRAIT },
  parts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  myParts: { alignItems: 'flex-end' },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  myLine: { flexDirection: 'row-reverse' },
});
