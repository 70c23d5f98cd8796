import { useTranslation } from 'react-i18next';
import InboxButton from '../layout/inboxButton';
import LegalLinks from '../layout/legalLinks';
import Logo from '../layout/logo';
import Row from '../layout/row';
import Screen from '../layout/screen';
import Text from '../layout/text';
import MembersSection from './membersSection';
import NewsCarousel from './newsCarousel';
import NewThisWeekSection from './newThisWeekSection';
import NextIntroduction from './nextIntroduction';
import RankingSection from './rankingSection';
import SuggestionsEntry from './suggestionsEntry';
import VerificationEntry from './verificationEntry';

export default function HomeScreen() {
  const { t } = useTranslation();
  const wordmark = (
    <Row>
      <Logo size={30} />
      <Text variant="subheading" color="primaryStrong" mono>
        {t('common.wordmark')}
      </Text>
    </Row>
  );
  return (
    <Screen scroll title={wordmark} actions={<InboxButton />}>
      <NewsCarousel />
      <NextIntroduction />
      <VerificationEntry />
      <SuggestionsEntry />
      <MembersSection />
      <RankingSection />
      <NewThisWeekSection />
      <LegalLinks />
    </Screen>
  );
}
