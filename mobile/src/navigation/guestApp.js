import auth from '../components/auth/feature';
import ScreenStack, { screensFor } from './screenStack';

const screens = screensFor([auth], 'guest');

export default function GuestApp() {
  return <ScreenStack screens={screens} />;
}
