import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from '../../../services/dialogs';
import { usePublicationQuery, useSavePublicationMutation } from '../../../store/console/publishing';
import { useLeaveGuard } from '../../layout/hooks/useLeaveGuard';
import { useSchemaForm } from '../../layout/hooks/useSchemaForm';
import QueryView from '../../layout/queryView';
import Screen from '../../layout/screen';
import Stack from '../../layout/stack';
import SubmitButton from '../../layout/submitButton';

function Form({ type: { kind, name, schema, blank, valuesOf = (saved) => saved, Fields }, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savePublication] = useSavePublicationMutation();
  const [busy, onBusy] = useState(false);
  const form = useSchemaForm(schema, item ? valuesOf(item) : blank);
  useLeaveGuard(form);

  async function save(data) {
    await savePublication({ kind, id: item?.id, data }).unwrap();
    toast(t('common.saved'));
    navigation.popTo(name, item && { id: item.id });
  }

  return (
    <Screen
      scroll
      ground="card"
      title={t(`publishing.${kind}.${item ? 'edit' : 'new'}`)}
      footer={
        <Stack style={styles.column}>
          <SubmitButton form={form} title={t('common.save')} disabled={busy} onSave={save} />
        </Stack>
      }
    >
      <Stack gap="lg" style={styles.column}>
        <Fields form={form} upload={{ busy, onBusy }} />
      </Stack>
    </Screen>
  );
}

export default function EditorScreen({ type, id }) {
  const { t } = useTranslation();
  const query = usePublicationQuery({ kind: type.kind, id }, { skip: !id });
  if (!id || query.currentData) return <Form type={type} item={query.currentData} />;
  return (
    <Screen title={t(`publishing.${type.kind}.edit`)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
});
