import { useTranslation } from 'react-i18next';
import Card from '../layout/card';
import Notice from '../layout/notice';
import Row from '../layout/row';
import Tag from '../layout/tag';
import Text from '../layout/text';

const yesOrNo = (answer) => (answer ? 'yes' : 'no');

export default function MyFeedback({ introduction: { feedback } }) {
  const { t } = useTranslation();
  if (!feedback) return null;
  const { tookPlace, meetAgain, comments, safetyConcern } = feedback;
  return (
    <Card title={t('introductions.feedback.mine')}>
      <Row>
        <Tag
          large
          tone={meetAgain ? 'primary' : 'neutral'}
          label={t(`introductions.feedback.said.${tookPlace ? yesOrNo(meetAgain) : 'notMet'}`)}
        />
      </Row>
      {Boolean(comments) && <Text color="body">{comments}</Text>}
      {safetyConcern && (
        <Notice tone="waiting" icon="shield" text={t('introductions.feedback.safetySent')} />
      )}
    </Card>
  );
}
