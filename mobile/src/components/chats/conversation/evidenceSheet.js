import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { REPORT_MESSAGES } from '#rules/chat.js';
import { formatRecent } from '../../../services/format';
import { useReportConversationMutation } from '../../../store/chats';
import { colors, radii, space } from '../../../theme';
import CheckRow from '../../layout/checkRow';
import Field from '../../layout/field';
import BlockingReportSheet from '../blockingReportSheet';
import { useChat } from '../hooks/useChat';
import { nameOf, summaryOf } from '../utils/words';

// The messages up to a little past the one reported, newest first.
function nearby(messages, seq = Infinity) {
  const readable = messages.filter(({ kind }) => kind !== 'unsent');
  const until = seq + REPORT_MESSAGES / 3;
  return readable
    .filter((message) => message.seq <= until)
    .slice(-REPORT_MESSAGES)
    .reverse();
}

/** A report with the messages that the member chooses. `seq` starts chosen. */
export default function EvidenceSheet({ view: { member, conversation, messages }, seq, ...sheet }) {
  const { t } = useTranslation();
  const { accountId } = useChat();
  const [sendReport] = useReportConversationMutation();
  const [offered] = useState(() => nearby(messages, seq));
  const [seqs, setSeqs] = useState(() => {
    // A stranger's request is all there is to report.
    if (conversation.request === 'incoming') return offered.map((message) => message.seq);
    return seq ? [seq] : [];
  });
  const readsLikeScam = offered.some((message) => message.caution && seqs.includes(message.seq));

  const lineOf = (message) =>
    t('chat.evidence.line', {
      time: formatRecent(message.sentAt),
      nickname: message.senderId === accountId ? t('chat.you') : nameOf(member),
      text: summaryOf(message),
    });
  const choose = (message, isChosen) =>
    setSeqs(isChosen ? [...seqs, message.seq] : seqs.filter((other) => other !== message.seq));

  return (
    <BlockingReportSheet
      memberId={conversation.memberId}
      nickname={nameOf(member)}
      onReport={(report) => sendReport({ id: conversation.id, seqs, ...report }).unwrap()}
      reason={readsLikeScam ? 'scam' : undefined}
      {...sheet}
    >
      {offered.length > 0 && (
        <Field
          label={t('chat.evidence.label', { count: seqs.length })}
          hint={t('chat.evidence.hint')}
        >
          <ScrollView nestedScrollEnabled style={styles.list} contentContainerStyle={styles.rows}>
            {offered.map((message) => (
              <CheckRow
                key={message.seq}
                label={lineOf(message)}
                value={seqs.includes(message.seq)}
                onChange={(isChosen) => choose(message, isChosen)}
              />
            ))}
          </ScrollView>
        </Field>
      )}
    </BlockingReportSheet>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 200, borderRadius: radii.control, backgroundColor: colors.fill },
  rows: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
});
