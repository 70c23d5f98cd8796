// A person here is { age, heightCm, education, city, zodiac, verified, criteria }.
import { CRITERIA } from './criteria.js';

export const VERIFIED_BONUS = 2;
export const TOP_SCORE = 2 * CRITERIA.length + VERIFIED_BONUS;

const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);

/** Which of the five criteria the person meets. */
export function criteriaMet(criteria, person) {
  return {
    age: person.age >= criteria.ageMin && person.age <= criteria.ageMax,
    height: person.heightCm >= criteria.heightMin && person.heightCm <= criteria.heightMax,
    education: allows(criteria.educations, person.education),
    city: allows(criteria.cities, person.city),
    zodiac: allows(criteria.zodiacs, person.zodiac),
  };
}

export const countMet = (met) => CRITERIA.filter((criterion) => met[criterion]).length;

export function scoreOf(member, candidate) {
  return (
    countMet(criteriaMet(member.criteria, candidate)) +
    countMet(criteriaMet(candidate.criteria, member)) +
    (candidate.verified ? VERIFIED_BONUS : 0)
  );
}

export function meetsMustHaves(criteria, person) {
  const met = { ...criteriaMet(criteria, person), verified: person.verified };
  return criteria.mustHaves.every((mustHave) => met[mustHave]);
}

export const mustHavesHold = (one, other) =>
  meetsMustHaves(one.criteria, other) && meetsMustHaves(other.criteria, one);
