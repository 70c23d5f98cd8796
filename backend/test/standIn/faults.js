import { conflict, forbidden, signInNeeded } from '../../app/errors.js';

const REFUSALS = {
  401: () => signInNeeded(),
  403: (code) => forbidden(code),
  409: (code = 'quotaFull') => conflict(code, 'Refused by the stand-in.'),
};

/**
 * Each fault happens `times` times (1 by default):
 *   { path, method?, status: 401 | 403 | 409, code? }   refuses requests whose path starts so
 *   { path, method?, timeout: true }                    never answers them
 *   { path, method?, loseAnswer: true }                 carries them out, then cuts the connection
 *   { frame, action: 'drop' | 'repeat' | 'delay' | 'refuse', ms?, code? }   frames of that type, either way
 */
export function injectFaults(app) {
  let faults = [];
  const unanswered = new WeakSet();

  function take(matches) {
    const fault = faults.find((candidate) => candidate.times > 0 && matches(candidate));
    if (fault) fault.times -= 1;
    return fault;
  }

  app.addHook('onRequest', async (request, reply) => {
    const fault = take(
      ({ path, method = request.method }) =>
        path && request.url.startsWith(path) && method === request.method,
    );
    if (fault?.timeout) reply.hijack();
    else if (fault?.loseAnswer) unanswered.add(request);
    else if (fault) throw REFUSALS[fault.status](fault.code);
  });
  app.addHook('onSend', async (request) => {
    if (unanswered.has(request)) request.socket.destroy();
  });

  app.websocketServer.on('connection', (socket) => {
    const [emit, send] = [socket.emit.bind(socket), socket.send.bind(socket)];

    function carry(data, deliver) {
      const text = String(data);
      const fault = take(({ frame }) => frame && text.includes(`"type":"${frame}"`));
      if (!fault) return deliver();
      if (fault.action === 'repeat') [deliver, deliver].forEach((again) => again());
      if (fault.action === 'delay') setTimeout(deliver, fault.ms ?? 1000);
      if (fault.action === 'refuse') {
        const { clientId } = JSON.parse(text);
        send(
          JSON.stringify({
            type: 'message.ack',
            clientId,
            state: 'failed',
            code: fault.code ?? 'notFound',
          }),
        );
      }
    }

    socket.emit = (event, ...args) =>
      event === 'message' ? carry(args[0], () => emit(event, ...args)) : emit(event, ...args);
    socket.send = (data, ...args) => carry(data, () => send(data, ...args));
  });

  return {
    force: (fault) => void faults.push({ times: 1, ...fault }),
    clearFaults: () => void (faults = []),
    dropSockets: () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  };
}
