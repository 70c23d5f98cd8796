import { i18n } from '../../../services/language';
import { describeFailure } from '../../../services/wording';

export const nameOf = (member) => member?.nickname ?? i18n.t('chat.formerMember');

/** Where a member lives, whether they lack the badge, and any `more`, in one line. */
export const factsOf = ({ city, verified }, more) =>
  [i18n.t(`city.${city}`), !verified && i18n.t('chat.notVerified'), more]
    .filter(Boolean)
    .join(' · ');

/** A message, a quote or a queued message, in one line. */
export const summaryOf = ({ text, kind = 'photo' }) =>
  text?.replace(/\s+/g, ' ') ?? i18n.t(`chat.kind.${kind}`);

/** Why a message was not sent. A block reads the same as a suspension or a deletion. */
export function whyNotSent(failure) {
  if (failure.code === 'notFound') return i18n.t('chat.cannotReceive');
  return failure.fields?.photoUrl ? i18n.t('chat.uploadExpired') : describeFailure(failure);
}

/** A notification names the sender and never quotes them: anyone may be looking at a lock screen. */
export function describeArrival({ member: { id, nickname }, isRequest, hasOthers }) {
  const kind = isRequest ? 'request' : 'message';
  return {
    text: i18n.t(`chat.arrival.${kind}.${hasOthers ? 'fromSeveral' : 'fromOne'}`, { nickname }),
    target: hasOthers
      ? ['Tabs', { screen: 'Chats', params: { pane: isRequest ? 'requests' : 'chats' } }]
      : ['Conversation', { memberId: id }],
  };
}
