import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { formatDate } from '../../services/format';
import { useMe } from '../../store/me';
import { colors, radii, space } from '../../theme';
import Card from '../layout/card';
import Row from '../layout/row';
import Screen from '../layout/screen';
import Stack from '../layout/stack';
import Text from '../layout/text';
import Portrait from '../people/portrait';
import StatusTag from './statusTag';

export default function MemberCardScreen() {
  const { t } = useTranslation();
  const { user, profile } = useMe();
  return (
    <Screen scroll reading title={t('me.card.title')}>
      <Card padding="none">
        <Stack padding="xl" style={styles.band}>
          <Text variant="small" color="inverse" mono>
            {t('common.wordmark')}
          </Text>
          <Row gap="md">
            <Portrait member={profile} size={64} ring="card" />
            <Text variant="heading" color="inverse">
              {profile.nickname}
            </Text>
          </Row>
        </Stack>
        <Stack align="center" padding="xl">
          <View accessible role="img" aria-label={t('me.card.code', { number: user.memberNo })}>
            <QRCode
              value={user.memberNo}
              size={200}
              color={colors.strong}
              backgroundColor={colors.card}
            />
          </View>
          <Text variant="heading" mono selectable style={styles.number}>
            {user.memberNo}
          </Text>
          <StatusTag large verification={profile.verification} />
          {profile.verifiedAt && (
            <Text variant="small" color="muted" center>
              {t(`centre.${profile.verifiedCentreId}`)} · {formatDate(profile.verifiedAt)}
            </Text>
          )}
        </Stack>
      </Card>
      <Text variant="small" color="muted" center>
        {t('me.card.hint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.primary,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  number: { marginTop: space.md, letterSpacing: 2 },
});
