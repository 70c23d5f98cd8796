import { randomUUID } from 'node:crypto';

/** This process's signed-in sockets. A connection is { user, send(frame), close(code) }. */
export function createHub() {
  const byAddress = new Map();
  const addressesOf = ({ user }) => (user.role === 'member' ? [user.id] : [user.id, user.role]);

  return {
    id: randomUUID(),
    add(connection) {
      for (const address of addressesOf(connection)) {
        if (!byAddress.has(address)) byAddress.set(address, new Set());
        byAddress.get(address).add(connection);
      }
    },
    remove(connection) {
      for (const address of addressesOf(connection)) {
        const connections = byAddress.get(address);
        connections?.delete(connection);
        if (connections?.size === 0) byAddress.delete(address);
      }
    },
    /** An address is a user's id or an employee role. */
    connectionsAt: (address) => byAddress.get(address) ?? [],
  };
}
