import { findClients } from '../../models/introductions/files.js';
import { presentMember } from '../members.js';

/** Members as a matchmaker sees them, by id. A deleted member is missing. */
export async function clientsById(ctx, ids) {
  const rows = await findClients(ctx, [...new Set(ids)]);
  return new Map(rows.map((row) => [row.id, { ...row, ...presentMember(ctx, row) }]));
}

const ownerOf = ({ ownerId, ownerName }) => (ownerId ? { id: ownerId, name: ownerName } : null);

export const withOwner = (request) => ({ ...request, owner: ownerOf(request) });

export async function presentToStaff(ctx, introductions) {
  const clients = await clientsById(
    ctx,
    introductions.flatMap(({ memberId, partnerId }) => [memberId, partnerId]),
  );
  return introductions.map((introduction) => ({
    ...withOwner(introduction),
    sides: introduction.sides.map((side) => ({
      ...side,
      member: clients.get(side.userId) ?? null,
    })),
  }));
}
