import { shiftDate, taiwanDate } from './time.js';

export const AGE = { min: 18, max: 99 };

// Comparing month and day as text makes a 29 February birthday fall on 1 March in common years.
export function ageAt(birthDate, now) {
  const today = taiwanDate(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

function latestBirthDateAged(age, now) {
  const today = taiwanDate(now);
  const year = Number(today.slice(0, 4)) - age;
  return today.endsWith('02-29') ? shiftDate(`${year}-03-01`, -1) : `${year}${today.slice(4)}`;
}

/** The birth dates, both ends included, of everyone whose age is now within the range. */
export function birthDatesAged(ageMin, ageMax, now) {
  return {
    earliest: shiftDate(latestBirthDateAged(ageMax + 1, now), 1),
    latest: latestBirthDateAged(ageMin, now),
  };
}
