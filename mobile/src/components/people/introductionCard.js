import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DUE_STEPS } from '#rules/introductionView.js';
import { formatDayTime } from '../../services/format';
import { useMe } from '../../store/me';
import { colors } from '../../theme';
import Card from '../layout/card';
import Icon from '../layout/icon';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import MemberName from './memberName';
import PortraitPair from './portraitPair';
import IntroductionTag from './introductionTag';

export default function IntroductionCard({ introduction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useMe();
  const { id, step, partner, at, centreId, respondBy } = introduction;
  return (
    <Card
      style={DUE_STEPS.includes(step) && styles.due}
      onPress={() => navigation.navigate('Introduction', { id })}
    >
      <Row gap="md">
        <PortraitPair members={[profile, partner]} size={52} />
        <Stack gap="xs" align="flex-start" grow>
          <Row wrap>
            <IntroductionTag step={step} />
            <Text variant="caption" color="muted">
              {t(`centre.${centreId}`)}
            </Text>
          </Row>
          {partner && <MemberName member={partner} />}
          <Text variant="small" color="body">
            {formatDayTime(at)}
          </Text>
          {step === 'answer' && (
            <Text variant="caption" color="waiting" bold>
              {t('introductions.answerBy', { when: formatDayTime(respondBy) })}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  due: { borderWidth: 1.5, borderColor: colors.primary },
});
