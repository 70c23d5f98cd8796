import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';
import Stack from '../layout/stack';
import Text from '../layout/text';

export default function MatchmakerNote({ note, name, heading }) {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <Stack gap="xs" padding="md" style={styles.note}>
      <Text variant="caption" color="primaryStrong" bold>
        {heading ?? t('introductions.noteFrom', { name })}
      </Text>
      <Text>{note}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: {
    backgroundColor: colors.tint,
    borderLeftWidth: 4,
    borderLeftColor: colors.primary,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
});
