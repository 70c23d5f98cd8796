import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../services/format';
import { useMe } from '../../store/me';
import Button from '../layout/button';
import Card from '../layout/card';
import Notice from '../layout/notice';
import Stack from '../layout/stack';
import Text from '../layout/text';
import PortraitPair from '../people/portraitPair';
import Timeline from './timeline';

const STEPS = ['tell', 'choose', 'meet', 'decide'];

/** For a member with no live request. `closed` is their last one, if they had any. */
export default function HowItWorks({ closed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useMe();
  const isPending = profile.verification === 'pending';
  return (
    <Card>
      <Stack gap="sm" align="center">
        <PortraitPair members={[profile]} size={80} />
        <Text variant="heading" center>
          {t('introductions.pitch.title')}
        </Text>
        <Text variant="small" color="body" center>
          {t('introductions.pitch.text')}
        </Text>
      </Stack>
      {closed && (
        <Notice
          tone="neutral"
          text={t('introductions.request.closed', {
            date: formatDay(closed.closedAt),
            reason: t(`closingReason.${closed.closedReason}`),
          })}
        />
      )}
      {profile.verification === 'verified' ? (
        <Button
          title={t('introductions.request.start')}
          onPress={() => navigation.navigate('MatchRequest')}
        />
      ) : (
        <>
          <Notice
            icon="shield-checkmark"
            title={t('introductions.pitch.verifyTitle')}
            text={t(`introductions.pitch.${isPending ? 'pendingText' : 'verifyText'}`)}
          />
          <Button
            title={t(`introductions.pitch.${isPending ? 'seeVisit' : 'bookVisit'}`)}
            onPress={() => navigation.navigate('Centres')}
          />
        </>
      )}
      <Text variant="small" color="muted" bold>
        {t('introductions.pitch.how')}
      </Text>
      <Timeline
        steps={STEPS.map((step) => ({
          title: t(`introductions.pitch.${step}.title`),
          text: t(`introductions.pitch.${step}.text`),
        }))}
      />
    </Card>
  );
}
