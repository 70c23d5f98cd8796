import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDayTime } from '../../services/format';
import { describeFailure } from '../../services/wording';
import { useActOnIntroductionMutation } from '../../store/introductions';
import Button from '../layout/button';
import Notice from '../layout/notice';
import Row from '../layout/row';
import Text from '../layout/text';

/** The three answers to an invitation. `onAsk(purpose)` opens the sheet that takes a reason. */
export default function Answers({ introduction: { id, version, respondBy }, onAsk }) {
  const { t } = useTranslation();
  const [act, { isLoading, error }] = useActOnIntroductionMutation();
  return (
    <>
      {error && <Notice tone="danger" text={describeFailure(error)} />}
      <Text variant="small" color="waiting" bold center>
        {t('introductions.answerBy', { when: formatDayTime(respondBy) })}
      </Text>
      <Row wrap align="stretch">
        <Button
          compact
          variant="quiet"
          title={t('introductions.decline')}
          onPress={() => onAsk('decline')}
        />
        <Button
          compact
          variant="secondary"
          title={t('introductions.anotherTime')}
          style={styles.answer}
          onPress={() => onAsk('anotherTime')}
        />
        <Button
          title={t('introductions.accept')}
          loading={isLoading}
          style={styles.answer}
          onPress={() => act({ id, version, action: 'answer', answer: 'accept' })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
