import { useTranslation } from 'react-i18next';
import { choicesOf } from '../../services/wording';
import Screen from '../layout/screen';
import Segmented from '../layout/segmented';
import NearbyPane from './nearby/nearbyPane';
import SearchPane from './search/searchPane';
import SuggestedPane from './suggested/suggestedPane';

const PANES = { suggested: SuggestedPane, nearby: NearbyPane, search: SearchPane };
const NAMES = Object.keys(PANES);

export default function DiscoverScreen({ navigation, route }) {
  const { t } = useTranslation();
  const pane = NAMES.find((name) => name === route.params?.pane) ?? NAMES[0];
  const Pane = PANES[pane];
  return (
    <Screen
      title={t('tabs.discover')}
      pinned={
        <Segmented
          choices={choicesOf('discover', NAMES)}
          value={pane}
          onChange={(chosen) => navigation.setParams({ pane: chosen })}
        />
      }
    >
      <Pane />
    </Screen>
  );
}
