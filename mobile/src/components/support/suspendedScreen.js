import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../store/me';
import Button from '../layout/button';
import LanguageSwitch from '../layout/languageSwitch';
import Notice from '../layout/notice';
import Row from '../layout/row';
import Stack from '../layout/stack';
import DeleteAccountSheet from '../people/deleteAccountSheet';
import SupportScreen from './supportScreen';

export default function SuspendedScreen() {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const header = (
    <Stack padding="lg">
      <Notice tone="danger" title={t('support.suspended')} text={t('support.suspendedText')} />
    </Stack>
  );
  return (
    <SupportScreen header={header} actions={<LanguageSwitch />}>
      <Row>
        <Button grow compact variant="quiet" title={t('common.signOut')} onPress={signOut} />
        <Button
          grow
          compact
          variant="quietDanger"
          title={t('settings.deleteAccount')}
          onPress={() => setDeleting(true)}
        />
      </Row>
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </SupportScreen>
  );
}
