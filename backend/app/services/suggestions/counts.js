import { countingUnit, roundCount, singleChanges } from '#rules/criteriaCounts.js';
import { oppositeGender } from '#rules/vocabulary.js';
import { invalid } from '../../errors.js';
import { findProfile } from '../../models/profiles.js';
import { countInSample } from '../../models/ranking/counts.js';
import { asPerson } from '../../models/ranking/people.js';

/** In the wizard there may be no profile yet: `gender` then stands in, and nothing is counted both ways. */
export async function countForCriteria(ctx, userId, { gender, ...criteria }) {
  const profile = await findProfile(ctx, userId);
  const ownGender = gender ?? profile?.gender;
  if (!ownGender) throw invalid({ gender: 'required' });
  const changes = singleChanges(criteria);
  const { fitMe, fitBothWays, added, scale } = await countInSample(ctx, userId, {
    gender: oppositeGender(ownGender),
    criteria,
    person: profile && asPerson(profile, ctx.clock.now()),
    changes,
  });
  const roundedTo = countingUnit(scale);
  const rounded = (count) => roundCount(count * scale, roundedTo);
  const most = Math.max(0, ...added);
  return {
    fitMe: rounded(fitMe),
    fitBothWays: profile ? rounded(fitBothWays) : null,
    roundedTo,
    bestChange: rounded(most) > 0 ? { ...changes[added.indexOf(most)], adds: rounded(most) } : null,
  };
}
