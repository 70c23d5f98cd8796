import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../layout/card';
import Row from '../../layout/row';
import Text from '../../layout/text';
import { NO_FIGURE, percent } from './stages';

export default function Figures({
  total: { proposed, accepted, held, mutual, daysToFirstMeeting },
}) {
  const { t } = useTranslation();
  const figures = {
    accepted: percent(accepted, proposed),
    held: percent(held, accepted),
    mutual: percent(mutual, held),
    days: daysToFirstMeeting ?? NO_FIGURE,
  };
  return (
    <Row wrap gap="lg" align="stretch" style={styles.grid}>
      {Object.entries(figures).map(([name, figure]) => (
        <Card key={name} gap="xs" style={styles.figure}>
          <Text variant="title" role={undefined} color="primaryStrong" mono>
            {figure}
          </Text>
          <Text variant="small" color="body">
            {t(`outcomes.figure.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, alignContent: 'stretch' },
  figure: { flexGrow: 1, flexBasis: '40%' },
});
