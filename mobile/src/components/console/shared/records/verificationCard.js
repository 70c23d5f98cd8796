import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isActive } from '#rules/booking.js';
import { formatDate } from '../../../../services/format';
import { colors, space } from '../../../../theme';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import Row from '../../../layout/row';
import Text from '../../../layout/text';
import StandingTag from './standingTag';
import VisitRow from './visitRow';

const ACTIONS = {
  unverified: { 'walk-in': 'primary' },
  rejected: { 'walk-in': 'primary' },
  pending: { verify: 'primary', reject: 'secondary', 'walk-in': 'quiet' },
  verified: { revoke: 'quietDanger' },
};

export default function VerificationCard({ record, decide }) {
  const { t } = useTranslation();
  const { verification, verificationReason, verifiedAt, verifiedCentreId } = record.profile;
  const visit = record.bookings.find(isActive);
  const actions = record.status === 'active' || verifiedAt ? ACTIONS[verification] : {};
  const note = verifiedAt
    ? t('people.badge', { centre: t(`centre.${verifiedCentreId}`), date: formatDate(verifiedAt) })
    : verificationReason;
  return (
    <Card title={t('records.verification')} action={<StandingTag member={record} />}>
      {Boolean(note) && <Text color="body">{note}</Text>}
      <Row wrap>
        {Object.entries(actions).map(([action, variant]) => (
          <Button
            key={action}
            compact
            variant={variant}
            style={action === 'revoke' && styles.alone}
            title={t(`records.${action}.title`)}
            onPress={() => decide(action)}
          />
        ))}
      </Row>
      {visit && (
        <View style={styles.visit}>
          <VisitRow booking={visit} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With no ground of its own, its words line up with the text above.
  alone: { marginLeft: -space.md },
  visit: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
