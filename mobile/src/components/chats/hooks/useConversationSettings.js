import { useTranslation } from 'react-i18next';
import { toast, toastFailure } from '../../../services/dialogs';
import { useSaveConversationSettingsMutation } from '../../../store/chats';

/** Gives `actionsFor(conversation)`: the menu entries that mute and archive it, or undo that. */
export function useConversationSettings() {
  const { t } = useTranslation();
  const [saveSettings] = useSaveConversationSettingsMutation();

  const action = (name, icon, settings) => ({
    label: t(`chat.settings.${name}`),
    icon,
    async onPress() {
      const { error } = await saveSettings(settings);
      if (error) toastFailure(error);
      else toast(t(`chat.settings.${name}Done`));
    },
  });

  return ({ id, muted, archived, request }) => [
    muted
      ? action('unmute', 'notifications-outline', { id, muted: false })
      : action('mute', 'notifications-off-outline', { id, muted: true }),
    request !== 'incoming' &&
      action(archived ? 'unarchive' : 'archive', 'archive-outline', { id, archived: !archived }),
  ];
}
