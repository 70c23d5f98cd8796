global.WebSocket = require('ws');
