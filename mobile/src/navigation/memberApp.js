import { memo } from 'react';
import features from './features';
import { pathsOf, screensFor } from './screenStack';
import SignedInStack from './signedInStack';
import Tabs, { tabScreens } from './tabs';

const tabs = { name: 'Tabs', path: { screens: pathsOf(tabScreens) }, component: Tabs, first: true };

/** `audience` is newcomer, member or suspended. A feature's `Provider` wraps a full member's screens. */
function MemberApp({ audience }) {
  const screens = screensFor(features, audience).filter(({ tab }) => !tab);
  if (audience !== 'member') return <SignedInStack features={features} screens={screens} />;
  return features.reduce(
    (app, { Provider }) => (Provider ? <Provider>{app}</Provider> : app),
    <SignedInStack features={features} screens={[tabs, ...screens]} />,
  );
}

export default memo(MemberApp);
