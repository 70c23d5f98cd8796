import candidates from './candidates.js';
import chat from './chat.js';

export default [candidates, chat];
