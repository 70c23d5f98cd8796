import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayTime } from '../../../../services/format';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';
import NoteSheet from './noteSheet';

export default function NotesCard({ member, notes }) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  return (
    <Card
      title={t('matchmaking.notes.title')}
      action={
        <Button
          compact
          variant="quiet"
          title={t('matchmaking.notes.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      {notes.length === 0 && (
        <Text variant="small" color="muted">
          {t('matchmaking.notes.empty')}
        </Text>
      )}
      {notes.map(({ id, text, at, authorName }) => (
        <Stack key={id} gap="xs">
          <Text variant="caption" color="muted">
            {[formatDayTime(at), authorName].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="small" selectable>
            {text}
          </Text>
        </Stack>
      ))}
      {isAdding && <NoteSheet member={member} onClose={() => setAdding(false)} />}
    </Card>
  );
}
