import { useTranslation } from 'react-i18next';
import { formatDayTime } from '../../services/format';
import { useMe } from '../../store/me';
import Stack from '../layout/stack';
import Text from '../layout/text';
import PortraitPair from '../people/portraitPair';
import StepTag from './stepTag';

/** Picks a step's `_byMe`, `_hidden` or `_moved` wording, where it has one. */
function variantOf({ endedByMe, partner, version }) {
  if (endedByMe) return 'byMe';
  if (!partner) return 'hidden';
  return version > 1 ? 'moved' : undefined;
}

/** The two of them, where things stand, and what happens next. */
export default function Standing({ introduction }) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const { step, partner, matchmakerName, at } = introduction;
  const words = {
    name: matchmakerName,
    nickname: partner?.nickname ?? t('introductions.someone'),
    context: variantOf(introduction),
  };
  return (
    <Stack gap="sm" align="center" aria-live="polite">
      <PortraitPair members={[profile, partner]} size={104} />
      <StepTag step={step} />
      {step === 'ended' && (
        <Text variant="small" color="muted">
          {formatDayTime(at)}
        </Text>
      )}
      <Text variant="heading" center>
        {t(`introductions.step.${step}.title`, words)}
      </Text>
      <Text variant="small" color="body" center>
        {t(`introductions.step.${step}.text`, words)}
      </Text>
    </Stack>
  );
}
