import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../layout/button';
import Card from '../layout/card';
import Timeline from './timeline';

const PARTS = ['arrive', 'talk', 'leave'];

export default function OnTheDay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('introductions.day.title')}>
      <Timeline
        steps={PARTS.map((part) => ({
          title: t(`introductions.day.${part}.title`),
          text: t(`introductions.day.${part}.text`),
        }))}
      />
      <Button
        compact
        variant="secondary"
        icon="qr-code-outline"
        title={t('introductions.day.showCard')}
        onPress={() => navigation.navigate('MemberCard')}
      />
    </Card>
  );
}
