import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../../services/format';
import { describeFailure } from '../../../../services/wording';
import { useChangeRecordMutation } from '../../../../store/console/records';
import Button from '../../../layout/button';
import Notice from '../../../layout/notice';
import Sheet from '../../../layout/sheet';
import Text from '../../../layout/text';

export default function ResetCodeSheet({ memberId, onClose }) {
  const { t } = useTranslation();
  const [issue, { data, error, isLoading }] = useChangeRecordMutation();
  const footer = data ? (
    <Button title={t('common.done')} onPress={onClose} />
  ) : (
    <Button
      title={t('records.reset.send')}
      loading={isLoading}
      onPress={() => issue({ id: memberId, action: 'reset-code' })}
    />
  );
  return (
    <Sheet title={t('records.reset.title')} onClose={onClose} footer={footer}>
      <Text color="body">{t('records.reset.text')}</Text>
      {error && <Notice tone="danger" text={describeFailure(error)} />}
      {data && (
        <>
          <Text variant="title" mono center selectable>
            {data.code.replace(/\d{4}/, '$& ')}
          </Text>
          <Notice
            tone="waiting"
            title={t('records.reset.passTo', { login: data.login })}
            text={t('records.reset.until', { time: formatTime(data.expiresAt) })}
          />
        </>
      )}
    </Sheet>
  );
}
