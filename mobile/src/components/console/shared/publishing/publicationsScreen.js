import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  usePublicationQuery,
  usePublicationsInfiniteQuery,
} from '../../../../store/console/publishing';
import Button from '../../../layout/button';
import ListDetail from '../../../layout/listDetail';
import ListRow from '../../../layout/listRow';
import PagedList from '../../../layout/pagedList';
import QueryView from '../../../layout/queryView';
import Screen from '../../../layout/screen';
import StateTag from './stateTag';

function List({ type: { kind, editorName, describe }, selectedId, select }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const create = {
    title: t(`publishing.${kind}.new`),
    onPress: () => navigation.navigate(editorName),
  };

  function renderItem(item) {
    const { subtitle, state } = describe(item);
    return (
      <ListRow
        title={item.title}
        subtitle={subtitle}
        trailing={<StateTag state={state} />}
        selected={item.id === selectedId}
        onPress={() => select(item.id)}
      />
    );
  }

  return (
    <Screen
      title={t(`publishing.${kind}.title`)}
      actions={<Button compact variant="quiet" icon="add" {...create} />}
    >
      <PagedList
        query={usePublicationsInfiniteQuery({ kind })}
        renderItem={renderItem}
        empty={{ icon: 'create-outline', text: t('publishing.empty', { button: create.title }) }}
      />
    </Screen>
  );
}

function Detail({ type: { kind, editorName, describe, isFinal, Preview }, id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePublicationQuery({ kind, id });
  const item = query.currentData;
  const edit = item && !isFinal?.(item) && (
    <Button
      compact
      variant="quiet"
      icon="create-outline"
      title={t('common.edit')}
      onPress={() => navigation.navigate(editorName, { id })}
    />
  );
  return (
    <Screen
      ground="card"
      title={t('publishing.preview')}
      actions={
        <>
          {item && <StateTag state={describe(item).state} />}
          {edit}
        </>
      }
    >
      <QueryView query={query}>{(loaded) => <Preview item={loaded} />}</QueryView>
    </Screen>
  );
}

export default function PublicationsScreen({ type }) {
  const { t } = useTranslation();
  return (
    <ListDetail
      unselected={{ icon: 'eye-outline', text: t('unselected.publishing') }}
      list={(selection) => <List type={type} {...selection} />}
      detail={(id) => <Detail type={type} id={id} />}
    />
  );
}
