import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMeQuery } from '../../store/me';
import Card from '../layout/card';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import InboxButton from '../layout/inboxButton';
import ListRow from '../layout/listRow';
import Screen from '../layout/screen';
import OwnSummary from './ownSummary';

// Each link is its icon, its label's key, and its screen with any parameters.
const LINKS = {
  people: [
    ['eye-outline', 'me.visitors.title', 'Visitors', { list: 'visitors' }],
    ['people-outline', 'me.followers.title', 'Visitors', { list: 'followers' }],
    ['heart-outline', 'me.favourites.title', 'Favourites'],
    ['close-circle-outline', 'passes.title', 'Passes'],
    ['ban-outline', 'me.blocks.title', 'Blacklist'],
  ],
  meeting: [
    ['cafe-outline', 'introductions.title', 'Introductions'],
    ['options-outline', 'me.criteria', 'EditCriteria'],
    ['calendar-outline', 'events.mine', 'MyRegistrations'],
    ['business-outline', 'me.centres', 'Centres'],
  ],
  service: [
    ['gift-outline', 'perks.title', 'Perks'],
    ['newspaper-outline', 'news.title', 'News'],
    ['headset-outline', 'support.title', 'Support'],
    ['settings-outline', 'settings.title', 'Settings'],
  ],
};

export default function MeScreen({ navigation }) {
  const { t } = useTranslation();
  useStayFresh(useMeQuery());
  return (
    <Screen scroll title={t('tabs.me')} actions={<InboxButton />}>
      <OwnSummary />
      {Object.entries(LINKS).map(([group, links]) => (
        <Card key={group} gap="xs" title={t(`me.groups.${group}`)}>
          <View>
            {links.map(([icon, label, screen, params]) => (
              <ListRow
                key={label}
                flush
                chevron
                icon={icon}
                title={t(label)}
                onPress={() => navigation.navigate(screen, params)}
              />
            ))}
          </View>
        </Card>
      ))}
    </Screen>
  );
}
