import housekeeping from './housekeeping.js';

export default [...housekeeping];
