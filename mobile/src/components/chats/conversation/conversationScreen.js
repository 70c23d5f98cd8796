import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import EmptyState from '../../layout/emptyState';
import Failure from '../../layout/failure';
import Loading from '../../layout/loading';
import Screen from '../../layout/screen';
import StaleNotice from '../../layout/staleNotice';
import TightText from '../../layout/tightText';
import { useChat } from '../hooks/useChat';
import { useThread } from '../hooks/useThread';
import Composer from './composer';
import ConversationMenu from './conversationMenu';
import ConversationTitle from './conversationTitle';
import EvidenceSheet from './evidenceSheet';
import FollowStrip from './followStrip';
import LimitNotice from './limitNotice';
import MessageList from './messageList';
import Openers from './openers';
import RequestAnswers from './requestAnswers';

function Conversation({ memberId, seq, navigation }) {
  const { t } = useTranslation();
  const chat = useChat();
  const { thread, view, queued } = useThread(memberId);
  const [report, setReport] = useState(null);
  const { member, conversation, messages, isLoaded, isGone, failure } = view;
  const retry = () => chat.refresh(thread);
  const leave = () => navigation.goBack();

  useEffect(() => {
    if (!seq || !isLoaded) return;
    thread.seek(Number(seq));
    navigation.setParams({ seq: undefined });
  }, [thread, seq, isLoaded, navigation]);

  function body() {
    if (messages.length + queued.length > 0)
      return <MessageList thread={thread} view={view} queued={queued} onReport={setReport} />;
    if (isGone && !member)
      return <EmptyState icon="chatbubbles-outline" text={t('chat.unavailable')} />;
    if (isLoaded) return member && <Openers member={member} />;
    if (failure?.code === 'offline')
      return <EmptyState icon="cloud-offline-outline" text={t('chat.writeOffline')} />;
    return failure ? <Failure error={failure} onRetry={retry} /> : <Loading />;
  }

  return (
    <Screen
      shrinks
      ground="card"
      title={<ConversationTitle memberId={memberId} view={view} />}
      actions={<ConversationMenu view={view} onReport={setReport} onBlocked={leave} />}
    >
      {isLoaded && <StaleNotice query={{ isError: failure, error: failure, refetch: retry }} />}
      <TightText>
        <FollowStrip view={view} />
      </TightText>
      <View style={styles.page}>{body()}</View>
      <TightText>
        {member && conversation?.request === 'incoming' ? (
          <RequestAnswers conversation={conversation} onReport={setReport} onDismissed={leave} />
        ) : (
          <LimitNotice view={view} />
        )}
      </TightText>
      {Boolean(member || !(conversation || isGone)) && <Composer thread={thread} member={member} />}
      {report && conversation && (
        <EvidenceSheet view={view} {...report} onClose={() => setReport(null)} onBlocked={leave} />
      )}
    </Screen>
  );
}

/** `seq` names a message to bring into view. */
export default function ConversationScreen({ route: { params }, navigation }) {
  // A notification can point this same screen at someone else.
  return <Conversation key={params.memberId} {...params} navigation={navigation} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
