import auth from '../components/auth/feature';
import legal from '../components/legal/feature';
import ScreenStack, { screensFor } from './screenStack';

const screens = screensFor([auth, legal], 'guest');

export default function GuestApp() {
  return <ScreenStack screens={screens} />;
}
