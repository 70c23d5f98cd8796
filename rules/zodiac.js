const FIRST_DAYS_LATEST_FIRST = [
  ['12-22', 'capricorn'],
  ['11-23', 'sagittarius'],
  ['10-24', 'scorpio'],
  ['09-23', 'libra'],
  ['08-23', 'virgo'],
  ['07-23', 'leo'],
  ['06-22', 'cancer'],
  ['05-21', 'gemini'],
  ['04-20', 'taurus'],
  ['03-21', 'aries'],
  ['02-19', 'pisces'],
  ['01-20', 'aquarius'],
  ['01-01', 'capricorn'],
];

export function zodiacOf(birthDate) {
  return FIRST_DAYS_LATEST_FIRST.find(([firstDay]) => birthDate.slice(5) >= firstDay)[1];
}
