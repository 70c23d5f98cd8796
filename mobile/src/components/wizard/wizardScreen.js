import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../services/dialogs';
import { signOut, useMe } from '../../store/me';
import Card from '../layout/card';
import FormInput from '../layout/formInput';
import { useHardwareBack } from '../layout/hooks/useHardwareBack';
import IconButton from '../layout/iconButton';
import Loading from '../layout/loading';
import Screen from '../layout/screen';
import SubmitButton from '../layout/submitButton';
import CriteriaCounts from '../people/criteriaCounts';
import CriteriaFields from '../people/criteriaFields';
import DeleteAccountSheet from '../people/deleteAccountSheet';
import AboutFields from './aboutFields';
import { STEPS, useWizard } from './hooks/useWizard';
import PhotoGrid from './photoGrid';
import Preview from './preview';
import ProgressHeader from './progressHeader';
import { loadDraft } from './utils/draft';

function AccountMenu() {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const actions = [
    { icon: 'log-out-outline', label: t('common.signOut'), onPress: signOut },
    {
      icon: 'trash-outline',
      label: t('settings.deleteAccount'),
      danger: true,
      onPress: () => setDeleting(true),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => showMenu({ title: t('settings.account'), actions })}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </>
  );
}

function Steps({ draft }) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const { step, form, onSave, back } = useWizard(draft);
  const [isUploading, setUploading] = useState(false);
  const name = STEPS[step];
  useHardwareBack(back);

  return (
    <Screen
      key={name}
      scroll
      title={t(`wizard.title.${name}`)}
      onBack={back}
      actions={<AccountMenu />}
      pinned={
        <>
          <ProgressHeader steps={STEPS} current={step} />
          {name === 'criteria' && <CriteriaCounts form={form} gender={profile?.gender} />}
        </>
      }
      footer={
        <SubmitButton
          form={form}
          title={t(name === 'preview' ? 'wizard.finish' : 'wizard.next')}
          disabled={isUploading}
          onSave={onSave}
        />
      }
    >
      {name === 'about' && <AboutFields form={form} />}
      {name === 'photos' && (
        <Card>
          <FormInput form={form} name="photos" as={PhotoGrid} onUploading={setUploading} />
        </Card>
      )}
      {name === 'criteria' && <CriteriaFields form={form} />}
      {name === 'preview' && <Preview profile={profile} />}
    </Screen>
  );
}

export default function WizardScreen() {
  const { user } = useMe();
  const [draft, setDraft] = useState(null);
  useEffect(() => void loadDraft(user.id).then(setDraft), [user.id]);
  return draft ? <Steps draft={draft} /> : <Loading />;
}
