import { formatDayTime } from '../../services/format';
import { i18n } from '../../services/language';

/** The text of `notifications.<kind>`, given the params, `nickname`, and `when` and `centre` if they apply. */
export function describeNotification(kinds, notification) {
  const { kind, params, nickname } = notification;
  const { icon = 'notifications', target, values } = kinds[kind] ?? {};
  const replace = {
    ...params,
    nickname,
    when: params.at && formatDayTime(params.at),
    centre: params.centreId && i18n.t(`centre.${params.centreId}`),
    ...values?.(notification),
  };
  return {
    icon,
    text: i18n.t([`notifications.${kind}`, 'notifications.other'], { replace }),
    target: target?.(notification) ?? ['Inbox'],
  };
}
