import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGES } from '../../services/language';
import Card from '../layout/card';
import ChipGroup from '../layout/chipGroup';
import LegalLinks from '../layout/legalLinks';
import Screen from '../layout/screen';
import AccountCard from './accountCard';
import SettingSwitch from '../people/settingSwitch';

const languages = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

export default function SettingsScreen() {
  const { t, i18n } = useTranslation();
  return (
    <Screen scroll title={t('settings.title')}>
      <Card title={t('settings.language')}>
        <ChipGroup
          label={t('settings.language')}
          choices={languages}
          value={i18n.language}
          onChange={chooseLanguage}
        />
      </Card>
      <Card title={t('settings.privacy')} gap="none">
        <SettingSwitch name="showNearby" />
        <SettingSwitch name="showInRanking" />
        <SettingSwitch name="openToIntroductions" />
      </Card>
      <Card title={t('inbox.title')} gap="none">
        <SettingSwitch name="notifyMessages" />
        <SettingSwitch name="notifySuggestions" />
      </Card>
      <AccountCard />
      <LegalLinks />
    </Screen>
  );
}
