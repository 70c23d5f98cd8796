import { DAY, earlier } from '#rules/time.js';
import { savePass } from '../../app/models/suggestions/passes.js';
import { at } from '../cast.js';

const PASSES_EACH = 3;

export default async function suggestions(ctx, cast, random) {
  for (const member of [cast.woman, cast.man]) {
    const faraway = cast.others.filter(
      (other) => other.gender !== member.gender && other.centreId !== member.centreId,
    );
    for (const [index, other] of random.some(faraway, PASSES_EACH).entries())
      await savePass(at(ctx, earlier(ctx.clock.now(), (index * 4 + 1) * DAY)), member.id, other.id);
  }
}
