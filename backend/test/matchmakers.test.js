import './matchmakers/queue.js';
import './matchmakers/scheduling.js';
