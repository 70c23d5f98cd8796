import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../../services/dialogs';
import { useCentresQuery } from '../../../store/centres';
import Failure from '../../layout/failure';
import ListDetail from '../../layout/listDetail';
import ListRow from '../../layout/listRow';
import QueryView from '../../layout/queryView';
import Screen from '../../layout/screen';
import CentreForm from './centreForm';

export default function CentresScreen() {
  const { t } = useTranslation();
  const query = useCentresQuery();
  // Choosing another centre beside the form is no navigation, so the form's own guard misses it.
  const [isDirty, setDirty] = useState(false);

  const list = ({ selectedId, select }) => (
    <Screen title={t('centreForm.title')}>
      <QueryView query={query}>
        {(centres) =>
          centres.map(({ id, phone }) => (
            <ListRow
              key={id}
              icon="business-outline"
              title={t(`centre.${id}`)}
              subtitle={phone || t('centreForm.noPhone')}
              selected={id === selectedId}
              onPress={async () => (!isDirty || (await confirmDiscard())) && select(id)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );

  function detail(id) {
    const centre = query.data?.find((each) => each.id === id);
    if (centre) return <CentreForm centre={centre} onDirty={setDirty} />;
    return (
      <Screen title={t('centreForm.title')}>
        <QueryView query={query}>
          {() => <Failure error={{ status: 404, code: 'notFound' }} />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <ListDetail
      unselected={{ icon: 'business-outline', text: t('unselected.centres') }}
      listWidth={280}
      list={list}
      detail={detail}
    />
  );
}
