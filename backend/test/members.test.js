import './members/lists.js';
import './members/nearby.js';
import './members/popularity.js';
import './members/retries.js';
import './members/sampleNearby.js';
