import { useTranslation } from 'react-i18next';
import Card from '../../layout/card';
import Text from '../../layout/text';
import Thread from '../../layout/thread';
import PhotoStrip from '../shared/records/photoStrip';

const asPost = ({ fromReported, text, photoUrl, sentAt }) => ({
  from: fromReported ? 'reported' : 'reporter',
  text,
  at: sentAt,
  attachment: photoUrl && <PhotoStrip photos={[{ id: photoUrl, url: photoUrl }]} />,
});

export default function Evidence({ report: { evidence }, onRemove }) {
  const { t } = useTranslation();
  const names = { reported: t('reports.fromReported'), reporter: t('reports.fromReporter') };
  return (
    <>
      {evidence.messages.length > 0 && (
        <Card title={t('reports.messages')}>
          <Thread posts={evidence.messages.map(asPost)} names={names} reader="reporter" />
        </Card>
      )}
      <Card title={t('reports.profileThen')}>
        {Boolean(evidence.bio) && <Text color="body">{evidence.bio}</Text>}
        <PhotoStrip photos={evidence.photos} onRemove={onRemove} />
        <Text variant="caption" color="muted">
          {t('reports.kept')}
        </Text>
      </Card>
    </>
  );
}
