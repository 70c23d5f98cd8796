import './members/lists.js';
import './members/nearby.js';
import './members/popularity.js';
