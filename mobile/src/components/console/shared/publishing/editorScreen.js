import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from '../../../../services/dialogs';
import { usePublicationQuery } from '../../../../store/console/publishing';
import { useIsWide } from '../../../layout/hooks/useIsWide';
import { useLeaveGuard } from '../../../layout/hooks/useLeaveGuard';
import QueryView from '../../../layout/queryView';
import Screen from '../../../layout/screen';
import Stack from '../../../layout/stack';
import SubmitButton from '../../../layout/submitButton';
import Text from '../../../layout/text';
import Clashes from './clashes';
import { useEditing } from './hooks/useEditing';
import TextInputs from './textInputs';

function Form({ type, item, refetch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, name, lengths, Fields } = type;
  const isWide = useIsWide();
  const [busy, onBusy] = useState(false);
  const { form, version, clashes, save } = useEditing(type, item, refetch);
  useLeaveGuard(form);

  async function saveAndLeave(data) {
    const { id } = await save(data);
    toast(t('common.saved'));
    // On a phone, a new item was begun from the list, which is where Back should lead.
    navigation.popTo(name, item || isWide ? { id } : undefined);
  }

  return (
    <Screen
      scroll
      ground="card"
      title={t(`publishing.${kind}.${item ? 'edit' : 'new'}`)}
      footer={
        <Stack style={styles.column}>
          {Object.keys(clashes).length > 0 && (
            <Text variant="small" color="waiting" bold>
              {t('publishing.seeClashes')}
            </Text>
          )}
          <SubmitButton
            form={form}
            title={t('common.save')}
            disabled={busy}
            onSave={saveAndLeave}
          />
        </Stack>
      }
    >
      <Stack gap="lg" style={styles.column}>
        <Clashes clashes={clashes} texts={lengths} />
        <TextInputs form={form} lengths={lengths} />
        <Fields key={version} form={form} upload={{ busy, onBusy }} />
      </Stack>
    </Screen>
  );
}

export default function EditorScreen({ type, id }) {
  const { t } = useTranslation();
  const query = usePublicationQuery({ kind: type.kind, id }, { skip: !id });
  if (!id || query.currentData)
    return <Form type={type} item={query.currentData} refetch={query.refetch} />;
  return (
    <Screen title={t(`publishing.${type.kind}.edit`)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
});
