import introductions from './introductions.js';

export default [introductions];
