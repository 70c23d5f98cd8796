/**
 * Lets every feature react, inside the caller's transaction, to something that happened elsewhere.
 *
 * profileChanged { userId }  anything in the profile, settings, criteria, badge or status
 * criteriaChanged, settingsChanged, badgeRevoked, suspended { userId }
 * returned { userId, at }    first request in an hour; this one has no transaction
 * deleting { userId }        before the profile goes
 * exporting { userId }       a listener returns its part of "Download my data"
 * blocked, unblocked { blockerId, blockedId }
 * befriended { memberIds }
 * centreChanged { centreId }
 */
export async function announce(ctx, happening, facts) {
  const answers = [];
  for (const listener of ctx.listeners) {
    if (listener[happening]) answers.push(await listener[happening](ctx, facts));
  }
  return answers;
}
