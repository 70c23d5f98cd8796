import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, toastFailure } from '../../services/dialogs';
import { formatDay } from '../../services/format';
import {
  useSetAskedAboutMutation,
  useWithdrawMatchRequestMutation,
} from '../../store/introductions';
import Card from '../layout/card';
import IconButton from '../layout/iconButton';
import ListRow from '../layout/listRow';
import Stack from '../layout/stack';
import Text from '../layout/text';
import MemberRow from '../people/memberRow';
import ChangeOrEnd from './changeOrEnd';
import Timeline from './timeline';

const STAGES = ['received', 'searching', 'invited', 'meeting'];

function AskedAbout({ members }) {
  const { t } = useTranslation();
  const [setAsked] = useSetAskedAboutMutation();
  if (members.length === 0) return null;
  return (
    <Card title={t('introductions.request.asked')}>
      <Text variant="small" color="muted">
        {t('introductions.request.askedHint')}
      </Text>
      <Stack gap="xs">
        {members.map((member) => (
          <MemberRow
            key={member.id}
            flush
            member={member}
            action={
              <IconButton
                icon="close"
                color="muted"
                label={t('introductions.request.stopAsking', { nickname: member.nickname })}
                onPress={() => setAsked({ id: member.id, on: false }).unwrap().catch(toastFailure)}
              />
            }
          />
        ))}
      </Stack>
    </Card>
  );
}

export default function RequestCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [withdraw, { isLoading }] = useWithdrawMatchRequestMutation();
  const { id, stage, state, centreId, createdAt, matchmakerName: name, asked } = request;

  const facts = { name, date: formatDay(createdAt), centre: t(`centre.${centreId}`) };
  const sent = {
    title: t('introductions.stage.sent.title'),
    text: t('introductions.stage.sent.text', facts),
  };
  const steps = STAGES.map((step) => ({
    title: t(
      `introductions.stage.${step}.${step === 'received' && name ? 'done' : 'title'}`,
      facts,
    ),
    text: step === stage && t(`introductions.stage.${step}.text`, facts),
  }));

  async function askToWithdraw() {
    const isSure = await confirm({
      title: t('introductions.request.withdrawTitle'),
      body: t(`introductions.request.withdrawBody.${state}`),
      confirmLabel: t('introductions.request.withdraw'),
      cancelLabel: t('introductions.request.keep'),
      danger: true,
    });
    if (isSure) await withdraw(id).unwrap().catch(toastFailure);
  }

  return (
    <>
      <Card title={t('introductions.request.mine')}>
        <Timeline steps={[sent, ...steps]} current={STAGES.indexOf(stage) + 1} />
        <ListRow
          flush
          chevron
          icon="options-outline"
          title={t('suggestions.myCriteria')}
          subtitle={t('introductions.request.criteriaHint')}
          onPress={() => navigation.navigate('EditCriteria')}
        />
        <ChangeOrEnd
          change={{
            title: t('introductions.request.edit'),
            onPress: () => navigation.navigate('MatchRequest'),
          }}
          end={{
            title: t('introductions.request.withdraw'),
            loading: isLoading,
            onPress: askToWithdraw,
          }}
        />
      </Card>
      <AskedAbout members={asked} />
    </>
  );
}
