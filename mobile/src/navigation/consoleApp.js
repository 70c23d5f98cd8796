import ConsoleFrame from '../components/console/consoleFrame';
import ConsoleHomeScreen from '../components/console/consoleHomeScreen';
import { MENU_ROUTE } from '../components/console/hooks/useMenuRoute';
import OwnPassword from '../components/console/ownPassword';
import { sectionsFor } from '../components/console/sectionsFor';
import inbox from '../components/inbox/feature';
import SignedInStack from './signedInStack';

const home = { name: MENU_ROUTE, path: 'console', component: ConsoleHomeScreen, first: true };
const layout = (stack) => (
  <OwnPassword>
    <ConsoleFrame {...stack} />
  </OwnPassword>
);

export default function ConsoleApp({ user }) {
  const features = [inbox, ...sectionsFor(user)];
  return (
    <SignedInStack
      wide
      layout={layout}
      features={features}
      screens={[home, ...features.flatMap(({ screens }) => screens)]}
    />
  );
}
