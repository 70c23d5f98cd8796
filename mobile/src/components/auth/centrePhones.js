import { useTranslation } from 'react-i18next';
import { dial } from '../../services/telephone';
import { useOperatorQuery } from '../../store/account';
import Card from '../layout/card';
import ListRow from '../layout/listRow';
import QueryView from '../layout/queryView';

/** Whom to ask for a code, for someone who cannot sign in. */
export default function CentrePhones() {
  const { t } = useTranslation();
  return (
    <Card title={t('auth.askForCode')} gap="none">
      <QueryView compact query={useOperatorQuery()}>
        {({ contact, centres }) => (
          <>
            {centres.map(({ id, phone }) => (
              <ListRow
                key={id}
                flush
                icon="call-outline"
                title={t(`centre.${id}`)}
                subtitle={phone || t('auth.visitInPerson')}
                onPress={phone ? () => dial(phone) : undefined}
              />
            ))}
            {contact && <ListRow flush icon="mail-outline" title={contact} />}
          </>
        )}
      </QueryView>
    </Card>
  );
}
