import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../../services/format';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import Row from '../../../layout/row';
import Particulars from './particulars';
import ResetCodeSheet from './resetCodeSheet';
import StandingTag from './standingTag';

export default function AccountCard({ record, decide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isResetting, setResetting] = useState(false);
  const { id, status, profile, reportCount } = record;
  const button = (title, onPress, variant = 'secondary') => (
    <Button compact {...{ title, onPress, variant }} />
  );
  return (
    <Card title={t('records.account')} action={!profile && <StandingTag member={record} />}>
      <Particulars
        facts={[
          [t('records.login'), record.login],
          [t('records.joined'), formatDate(record.createdAt)],
          [t('records.lastActive'), formatDate(record.lastActiveAt)],
        ]}
      />
      <Row wrap>
        {profile &&
          button(t('matchmaking.file.open'), () => navigation.navigate('ConsoleMatchFile', { id }))}
        {reportCount > 0 &&
          button(t('records.reports', { number: reportCount }), () =>
            navigation.push('ConsoleReports', { memberId: id }),
          )}
        {status !== 'deleted' && button(t('records.reset.title'), () => setResetting(true))}
        {status === 'suspended' && button(t('records.reinstate.title'), () => decide('reinstate'))}
        {status === 'active' &&
          button(t('records.suspend.title'), () => decide('suspend'), 'quietDanger')}
      </Row>
      {isResetting && <ResetCodeSheet memberId={id} onClose={() => setResetting(false)} />}
    </Card>
  );
}
