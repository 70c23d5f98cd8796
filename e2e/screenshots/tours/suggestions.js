import { screens, shot } from '../shots.js';

const choosy = (criteria) => async (stage) => ({
  account: await stage.standIn.member({ gender: 'male', verified: true, criteria }),
});

export default {
  suggestions: {
    // Only the members with the hardest names to fit, and their like, meet these.
    arrange: choosy({
      heightMin: 163,
      heightMax: 163,
      cities: ['taipei'],
      zodiacs: ['gemini'],
      mustHaves: ['height', 'city', 'zodiac', 'verified'],
    }),
    shots: [
      ...screens('discover'),
      shot('discover', 'passed', ({ press }) => press('suggestions.pass')),
      ...screens('passes'),
    ],
  },
  'suggestions-none': {
    arrange: choosy({ ageMin: 90, ageMax: 99, mustHaves: ['age'] }),
    shots: screens('discover'),
  },
};
