import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDayTime } from '../../services/format';
import { useMe } from '../../store/me';
import { colors } from '../../theme';
import Card from '../layout/card';
import Icon from '../layout/icon';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import TightText from '../layout/tightText';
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
      style={['answer', 'feedback'].includes(step) && styles.due}
      onPress={() => navigation.navigate('Introduction', { id })}
    >
      <Row gap="md">
        <PortraitPair members={[profile, partner]} size={52} />
        <Stack gap="xs" grow>
          <TightText>
            <Row wrap>
              <IntroductionTag step={step} />
              <Text variant="caption" color="muted">
                {t(`centre.${centreId}`)}
              </Text>
            </Row>
            {partner && <MemberName member={partner} />}
            <Text variant="small" color="body">
              {step === 'rearranging' ? t('introductions.noTimeYet') : formatDayTime(at)}
            </Text>
          </TightText>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {step === 'answer' && (
        <Text variant="small" color="waiting" bold center>
          {t('introductions.answerBy', { when: formatDayTime(respondBy) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  due: { borderWidth: 1.5, borderColor: colors.primary },
});
