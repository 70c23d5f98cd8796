import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '../../../services/dialogs';
import {
  useAnswerChatRequestMutation,
  useSaveConversationSettingsMutation,
} from '../../../store/chats';
import { nameOf } from '../utils/words';

/** `accept` and `dismiss` take a stranger's conversation, and resolve to whether it worked. */
export function useRequestAnswers() {
  const { t } = useTranslation();
  const [sendAnswer, { isLoading }] = useAnswerChatRequestMutation();
  const [saveSettings] = useSaveConversationSettingsMutation();

  async function send(id, answer) {
    const { error } = await sendAnswer({ id, answer });
    if (error) toastFailure(error);
    return !error;
  }

  async function dismiss({ id, member }) {
    if (!(await send(id, 'dismiss'))) return false;
    toast(t('chat.request.dismissed', { nickname: nameOf(member) }), {
      actionLabel: t('suggestions.undo'),
      onPress: () => saveSettings({ id, dismissed: false }).unwrap().catch(toastFailure),
    });
    return true;
  }

  return { accept: ({ id }) => send(id, 'accept'), dismiss, isAnswering: isLoading };
}
