import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * The latest link, so one that arrives while signed out opens after signing in. React Navigation's
 * own reader knows only the first, and gives up on it after 150 ms.
 */
export const latestLink = getLinkingURL;
export const forgetLink = clearInitialURL;
