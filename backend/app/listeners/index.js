import candidates from './candidates.js';

export default [candidates];
