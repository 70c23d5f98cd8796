import { formatDate } from '../../services/format';
import { i18n } from '../../services/language';

export const perkByline = ({ vendorName, validUntil }) =>
  i18n.t('perks.byline', { vendorName, date: formatDate(validUntil) });
