import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import Stack from '../../layout/stack';
import Touchable from '../../layout/touchable';
import Portrait from '../../people/portrait';

/** A portrait with `children` beside it, which opens that member's matchmaking file. */
export default function FileLink({ member, size, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('matchmaking.file.open')}
      disabled={!member}
      style={[styles.link, style]}
      onPress={() => navigation.push('ConsoleMatchFile', { id: member.id })}
    >
      <Portrait member={member} size={size} />
      <Stack grow style={styles.words}>
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: 2 },
});
