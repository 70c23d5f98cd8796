import { useTranslation } from 'react-i18next';
import {
  useCurrentIntroductionsQuery,
  useMatchRequestQuery,
  usePastIntroductionsInfiniteQuery,
} from '../../store/introductions';
import { itemsOf } from '../../store/api';
import Button from '../layout/button';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import Text from '../layout/text';
import IntroductionCard from '../people/introductionCard';
import HowItWorks from './howItWorks';
import RequestCard from './requestCard';

const cardOf = (introduction) => (
  <IntroductionCard key={introduction.id} introduction={introduction} />
);

function Past({ query }) {
  const { t } = useTranslation();
  const past = itemsOf(query);
  return (
    <QueryView compact query={query}>
      {() => (
        <>
          {past.length > 0 && <Text variant="subheading">{t('introductions.past')}</Text>}
          {past.map(cardOf)}
          {query.hasNextPage && (
            <Button
              variant="quiet"
              title={t('introductions.earlier')}
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export default function IntroductionsScreen() {
  const { t } = useTranslation();
  const current = useCurrentIntroductionsQuery();
  const request = useMatchRequestQuery();
  const past = usePastIntroductionsInfiniteQuery();
  return (
    <Screen scroll title={t('introductions.title')}>
      <QueryView query={current}>
        {(introductions) => (
          <>
            {introductions.map(cardOf)}
            <QueryView compact={introductions.length > 0} query={request}>
              {(latest) => (
                <>
                  {latest && latest.state !== 'closed' ? (
                    <RequestCard request={latest} />
                  ) : (
                    <HowItWorks closed={latest} />
                  )}
                  <Past query={past} />
                </>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
