import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../store/me';
import Button from '../layout/button';
import Card from '../layout/card';
import ListRow from '../layout/listRow';
import Notice from '../layout/notice';
import Row from '../layout/row';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import MemberName from '../people/memberName';
import Portrait from '../people/portrait';
import StatusTag from './statusTag';

export default function OwnSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, profile } = useMe();
  const { verification, verificationReason: reason } = profile;
  const isPending = verification === 'pending';
  const shortcut = (icon, label, screen) => (
    <Button
      fill
      compact
      variant="secondary"
      icon={icon}
      title={t(label)}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <>
      <Card gap="xs">
        <ListRow
          flush
          chevron
          leading={<Portrait member={profile} size={80} ring="primary" />}
          onPress={() => navigation.navigate('Member', { id: user.id })}
        >
          <MemberName member={profile} variant="heading" />
          <Text variant="small" color="muted" mono>
            {user.memberNo}
          </Text>
          <TightText>
            <Row>
              <StatusTag verification={verification} />
            </Row>
          </TightText>
        </ListRow>
        <TightText>
          <Row wrap>
            {shortcut('create-outline', 'me.editProfile', 'EditProfile')}
            {shortcut('qr-code-outline', 'me.card.title', 'MemberCard')}
          </Row>
        </TightText>
      </Card>
      {verification !== 'verified' && (
        <Card title={t(isPending ? 'home.verify.booked.title' : 'home.verify.unbooked.title')}>
          {Boolean(reason) && <Notice tone="danger" title={t('me.verify.reason')} text={reason} />}
          <Text variant="small" color="body">
            {t(isPending ? 'centres.bring' : 'me.verify.text')}
          </Text>
          <Button
            title={t(isPending ? 'me.verify.seeVisit' : 'me.verify.book')}
            onPress={() => navigation.navigate('Centres')}
          />
        </Card>
      )}
    </>
  );
}
