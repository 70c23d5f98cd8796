import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { canUnsend } from '#rules/chat.js';
import { now } from '../../../services/backend';
import { confirm, showMenu, toast, toastFailure } from '../../../services/dialogs';
import ReactionPicker from '../conversation/reactionPicker';
import { summaryOf } from '../utils/words';
import { useChat } from './useChat';

/** Gives `openMenu(message, entry)`. `entry` is its place in the outbox, if it is still there. */
export function useMessageMenu(thread, onReport) {
  const { t } = useTranslation();
  const chat = useChat();

  return useCallback(
    (message, entry) => {
      const { member, conversation } = thread.view.get();
      const { clientId, senderId, text } = message;
      const action = (name, icon, onPress, danger) => ({
        label: t(`chat.action.${name}`),
        icon,
        onPress,
        danger,
      });

      async function unsend() {
        const question = {
          title: t('chat.unsendTitle'),
          body: t('chat.unsendText'),
          confirmLabel: t('chat.action.unsend'),
          danger: true,
        };
        if (await confirm(question)) chat.unsend(message).catch(toastFailure);
      }

      const canAnswer = !entry && Boolean(member);
      const actions = [
        entry?.failure && action('retry', 'refresh', () => chat.outbox.retry(clientId)),
        canAnswer &&
          action('reply', 'arrow-undo-outline', () => chat.replyTo(thread.memberId, message)),
        text &&
          action('copy', 'copy-outline', () =>
            setStringAsync(text).then(() => toast(t('chat.copied'))),
          ),
        entry?.failure &&
          action('remove', 'trash-outline', () => chat.outbox.remove(clientId), true),
        !entry &&
          canUnsend(message, chat.accountId, now()) &&
          action('unsend', 'close-circle-outline', unsend, true),
        senderId !== chat.accountId &&
          action('report', 'flag-outline', () => onReport({ seq: message.seq }), true),
      ];
      if (!actions.some(Boolean)) return;

      const header = (
        <ReactionPicker
          summary={summaryOf(message)}
          chosen={message.reactions.find(({ memberId }) => memberId === chat.accountId)?.emoji}
          onChoose={
            canAnswer &&
            !conversation.request &&
            ((emoji) => chat.react(message, emoji).catch(toastFailure))
          }
        />
      );
      showMenu({ label: t('chat.messageMenu'), header, actions });
    },
    [chat, thread, onReport, t],
  );
}
