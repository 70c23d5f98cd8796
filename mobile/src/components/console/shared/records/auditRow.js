import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDayTime } from '../../../../services/format';
import ListRow from '../../../layout/listRow';
import Row from '../../../layout/row';
import Text from '../../../layout/text';

/** `about` names the member, where the screen does not. */
export default function AuditRow({ entry, about, asColumns, ...row }) {
  const { t } = useTranslation();
  const { action, details, at, staffName } = entry;
  const { centreId, document, fields = [], reason } = details;
  const facts = [
    about,
    centreId && t(`centre.${centreId}`),
    document && t(`document.${document}`),
    ...(action === 'detailsCorrected' ? fields.map((name) => t(`records.${name}`)) : []),
    action === 'closeRequest' ? t(`closingReason.${reason}`) : reason,
  ].filter(Boolean);
  const deed = t(`audit.${action}`, { defaultValue: action });
  const stamp = `${formatDayTime(at)} · ${staffName}`;

  if (asColumns)
    return (
      <ListRow {...row}>
        <Row gap="lg" align="flex-start">
          <Text variant="small" color="muted" style={styles.column}>
            {stamp}
          </Text>
          <Text variant="small" bold style={styles.column}>
            {deed}
          </Text>
          <Text variant="small" color="body" style={styles.rest}>
            {facts.join(' · ')}
          </Text>
        </Row>
      </ListRow>
    );
  return (
    <ListRow title={deed} {...row}>
      {facts.length > 0 && (
        <Text variant="small" color="body">
          {facts.join(' · ')}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {stamp}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ column: { width: 220 }, rest: { flex: 1 } });
