import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '../../../store/me';
import { space } from '../../../theme';
import Card from '../../layout/card';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import Portrait from '../../people/portrait';
import { useChat } from '../hooks/useChat';
import { openersFor } from '../utils/openers';

/** An empty chat. An opener goes into the composer, to be changed or sent. */
export default function Openers({ member }) {
  const { t } = useTranslation();
  const chat = useChat();
  const { profile } = useMe();
  const { nickname } = member;
  const facts = { nickname, city: t(`city.${member.city}`), sign: t(`zodiac.${member.zodiac}`) };
  const lines = openersFor(profile, member).map((name) => t(`chat.opener.${name}`, facts));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Stack align="center" gap="sm">
        <Portrait member={member} size={96} ring="primary" />
        <Text variant="subheading" center>
          {t('chat.sayHello', { nickname })}
        </Text>
        <Text variant="small" color="muted" center>
          {t('chat.openersHint')}
        </Text>
      </Stack>
      {lines.map((line) => (
        <Card key={line} onPress={() => chat.type(member.id, line)}>
          <Text variant="small" color="primaryStrong">
            {line}
          </Text>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
});
