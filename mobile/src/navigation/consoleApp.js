import ConsoleFrame from '../components/console/consoleFrame';
import ConsoleHomeScreen from '../components/console/consoleHomeScreen';
import { sectionsFor } from '../components/console/sectionsFor';
import inbox from '../components/inbox/feature';
import SignedInStack from './signedInStack';

const home = { name: 'Console', path: 'console', component: ConsoleHomeScreen, first: true };
const layout = (stack) => <ConsoleFrame {...stack} />;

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
