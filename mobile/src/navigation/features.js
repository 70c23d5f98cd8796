import auth from '../components/auth/feature';
import centres from '../components/centres/feature';
import chats from '../components/chats/feature';
import discover from '../components/discover/feature';
import events from '../components/events/feature';
import home from '../components/home/feature';
import inbox from '../components/inbox/feature';
import introductions from '../components/introductions/feature';
import legal from '../components/legal/feature';
import me from '../components/me/feature';
import news from '../components/news/feature';
import perks from '../components/perks/feature';
import profile from '../components/profile/feature';
import settings from '../components/settings/feature';
import support from '../components/support/feature';
import wizard from '../components/wizard/feature';

export default [
  auth,
  centres,
  chats,
  discover,
  events,
  home,
  inbox,
  introductions,
  legal,
  me,
  news,
  perks,
  profile,
  settings,
  support,
  wizard,
];
