import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../store/me';
import { space } from '../../theme';
import Card from '../layout/card';
import FormInput from '../layout/formInput';
import { useHardwareBack } from '../layout/hooks/useHardwareBack';
import Loading from '../layout/loading';
import Screen from '../layout/screen';
import SubmitButton from '../layout/submitButton';
import Text from '../layout/text';
import CriteriaCounts from '../people/criteriaCounts';
import CriteriaFields from '../people/criteriaFields';
import AboutFields from './aboutFields';
import AccountMenu from './accountMenu';
import { STEPS, useWizard } from './hooks/useWizard';
import PhotoGrid from './photoGrid';
import Preview from './preview';
import ProgressHeader from './progressHeader';
import { loadDraft } from './utils/draft';

function Steps({ draft }) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const { step, form, uploads, onSave, back } = useWizard(draft);
  const name = STEPS[step];
  useHardwareBack(back);

  return (
    <Screen
      key={name}
      scroll
      title={t(`wizard.title.${name}`)}
      onBack={back}
      actions={<AccountMenu />}
      footer={
        <>
          {name === 'criteria' && (
            <CriteriaCounts form={form} gender={profile?.gender} style={styles.counts} />
          )}
          <SubmitButton
            form={form}
            title={t(name === 'preview' ? 'wizard.finish' : 'wizard.next')}
            disabled={name === 'photos' && uploads.waiting.length > 0}
            onSave={onSave}
          />
        </>
      }
    >
      {/* Not pinned: with the keyboard open, a small phone has no room for it. */}
      <ProgressHeader steps={STEPS} current={step} />
      {name === 'about' && <AboutFields form={form} />}
      {name === 'photos' && (
        <Card>
          <Text variant="small" color="body">
            {t('wizard.photosText')}
          </Text>
          <FormInput form={form} name="photos" as={PhotoGrid} uploads={uploads} />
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

const styles = StyleSheet.create({
  counts: { marginHorizontal: -space.lg, marginTop: -space.md, marginBottom: space.xs },
});
