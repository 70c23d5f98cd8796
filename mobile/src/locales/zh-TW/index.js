import auth from './auth.json';
import common from './common.json';
import inbox from './inbox.json';
import introductions from './introductions.json';
import people from './people.json';
import vocabulary from './vocabulary.json';

export default [auth, common, inbox, introductions, people, vocabulary];
