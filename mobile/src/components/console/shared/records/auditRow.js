import { useTranslation } from 'react-i18next';
import { formatDayTime } from '../../../../services/format';
import ListRow from '../../../layout/listRow';
import Text from '../../../layout/text';

/** `about` names the member, where the screen does not. */
export default function AuditRow({ entry: { action, details, at, staffName }, about, ...row }) {
  const { t } = useTranslation();
  const { centreId, document, fields = [], reason } = details;
  const facts = [
    about,
    centreId && t(`centre.${centreId}`),
    document && t(`document.${document}`),
    ...(action === 'detailsCorrected' ? fields.map((name) => t(`records.${name}`)) : []),
    action === 'closeRequest' ? t(`closingReason.${reason}`) : reason,
  ].filter(Boolean);
  return (
    <ListRow title={t(`audit.${action}`, { defaultValue: action })} {...row}>
      {facts.length > 0 && (
        <Text variant="small" color="body">
          {facts.join(' · ')}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {formatDayTime(at)} · {staffName}
      </Text>
    </ListRow>
  );
}
