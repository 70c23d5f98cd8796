import './walkInput/badInput.js';
import './walkInput/headersAndLogs.js';
import './walkInput/hostileText.js';
