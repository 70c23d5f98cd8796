// Fictional people, spread over Taiwan roughly as its population is.
import { AGE } from '#rules/age.js';
import { shiftDate, taiwanDate } from '#rules/time.js';
import { CITIES_BY_REGION, EDUCATIONS, ZODIACS } from '#rules/vocabulary.js';
import { HOBBIES, HOPES, JOBS, NICKNAMES } from './words.js';

const CITY_WEIGHTS = {
  newTaipei: 40,
  taipei: 34,
  taichung: 30,
  kaohsiung: 27,
  taoyuan: 22,
  tainan: 19,
  changhua: 10,
  hsinchuCity: 8,
  hsinchuCounty: 7,
  pingtung: 6,
  yunlin: 5,
  miaoli: 4,
  chiayiCounty: 4,
  nantou: 4,
  yilan: 4,
  keelung: 4,
  hualien: 3,
  chiayiCity: 3,
  taitung: 2,
  kinmen: 1,
  penghu: 1,
  lienchiang: 0.2,
};
const EDUCATION_WEIGHTS = { highschool: 12, associate: 13, bachelor: 50, master: 22, doctorate: 3 };
const CENTRE_OF_REGION = {
  north: 'taipei',
  central: 'taichung',
  south: 'tainan',
  east: 'taipei',
  islands: 'kaohsiung',
};
const CENTRE_OF_CITY = {
  hsinchuCity: 'hsinchu',
  hsinchuCounty: 'hsinchu',
  kaohsiung: 'kaohsiung',
  pingtung: 'kaohsiung',
};

const regionOf = (city) =>
  Object.keys(CITIES_BY_REGION).find((region) => CITIES_BY_REGION[region].includes(city));

export const nearestCentre = (city) => CENTRE_OF_CITY[city] ?? CENTRE_OF_REGION[regionOf(city)];

function inventCriteria(random, { gender, age, city }) {
  const isWoman = gender === 'female';
  return {
    ageMin: Math.max(AGE.min, age - random.between(isWoman ? 0 : 3, isWoman ? 4 : 9)),
    ageMax: age + random.between(isWoman ? 3 : 0, isWoman ? 10 : 5),
    heightMin: isWoman
      ? random.pick([160, 165, 168, 170, 172, 175])
      : random.pick([148, 150, 155, 158, 160]),
    heightMax: isWoman ? random.pick([182, 185, 190, 200]) : random.pick([165, 168, 172, 180]),
    educations: random.chance(0.5) ? [] : EDUCATIONS.slice(random.between(1, 2)),
    cities: random.pick([
      [],
      [city],
      CITIES_BY_REGION[regionOf(city)],
      CITIES_BY_REGION[regionOf(city)],
    ]),
    zodiacs: random.chance(0.7) ? [] : random.some(ZODIACS, random.between(3, 8)),
    mustHaves: [],
  };
}

/** A profile without photos, and criteria that suit it. `given` fixes gender, age or any profile field. */
export function inventPerson(random, now, given = {}) {
  const {
    gender = random.pick(['female', 'male']),
    age = 23 + random.between(0, 9) + random.between(0, 12),
    city = random.weighted(CITY_WEIGHTS),
    ...fields
  } = given;
  const profile = {
    nickname: random.pick(NICKNAMES[gender]),
    gender,
    birthDate: shiftDate(taiwanDate(now), -Math.ceil(age * 365.25) - random.between(2, 360)),
    heightCm: (gender === 'female' ? 149 : 162) + random.between(0, 12) + random.between(0, 12),
    education: random.weighted(EDUCATION_WEIGHTS),
    city,
    bio: [
      random.pick(JOBS),
      ...random.some(HOBBIES, random.between(1, 2)),
      random.pick(HOPES),
    ].join(''),
    ...fields,
  };
  return { profile, criteria: inventCriteria(random, { gender, age, city }) };
}
