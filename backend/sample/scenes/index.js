import chat from './chat.js';
import introductions from './introductions.js';
import news from './news.js';

export default [chat, introductions, news];
