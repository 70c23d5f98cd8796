import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shownDialog, shownToast } from '../../services/dialogs';
import { createSignal } from '../../services/signal';
import { space } from '../../theme';
import Button from './button';
import { FocusArea } from './focus';
import { useSignal } from './hooks/useSignal';
import ListRow from './listRow';
import Overlay from './overlay';
import Stack from './stack';
import Text from './text';
import Toast from './toast';

// iOS shows a modal only from the topmost one, so each sheet brings a host and the newest draws.
const hosts = createSignal([]);

function Question({ title, body, confirmLabel, cancelLabel, danger, onAnswer }) {
  const { t } = useTranslation();
  // It takes the dialog's first focus, so that a second Enter cannot agree to what is irreversible.
  const Heading = danger ? FocusArea : View;
  return (
    <Stack padding="xl">
      <Heading>
        <Text variant="subheading" center>
          {title}
        </Text>
      </Heading>
      {Boolean(body) && (
        <Text color="body" center>
          {body}
        </Text>
      )}
      <Stack gap="xs">
        <Button
          title={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button
          title={cancelLabel ?? t('common.cancel')}
          variant="quiet"
          onPress={() => onAnswer(false)}
        />
      </Stack>
    </Stack>
  );
}

function Menu({ title, header, actions, onClose }) {
  const { t } = useTranslation();
  return (
    <Stack padding="xl" gap="none">
      {Boolean(title) && (
        <Text variant="subheading" style={{ marginBottom: space.sm }}>
          {title}
        </Text>
      )}
      {header}
      {actions.filter(Boolean).map(({ label, onPress, ...row }) => (
        <ListRow
          key={label}
          flush
          title={label}
          {...row}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
      <Button
        title={t('common.cancel')}
        variant="secondary"
        style={{ marginTop: space.md }}
        onPress={onClose}
      />
    </Stack>
  );
}

export default function DialogHost() {
  const id = useId();
  const isNewest = useSignal(hosts).at(-1) === id;
  const dialog = useSignal(shownDialog);
  const toast = useSignal(shownToast);

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  function close(agreed = false) {
    shownDialog.set(null);
    dialog.answer?.(agreed);
  }

  if (!isNewest) return null;
  return (
    <>
      {dialog && (
        <Overlay
          isOnTop
          label={dialog.menu?.label ?? (dialog.question ?? dialog.menu).title}
          centered={Boolean(dialog.question)}
          onClose={() => close()}
        >
          <ScrollView>
            {dialog.question ? (
              <Question {...dialog.question} onAnswer={close} />
            ) : (
              <Menu {...dialog.menu} onClose={() => close()} />
            )}
          </ScrollView>
        </Overlay>
      )}
      {toast && <Toast toast={toast} />}
    </>
  );
}
