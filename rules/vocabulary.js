export const ROLES = ['member', 'staff', 'agent', 'editor'];
export const EMPLOYEE_ROLES = ['staff', 'agent', 'editor'];
export const STATUSES = ['active', 'suspended', 'deleted'];
export const GENDERS = ['male', 'female'];
export const EDUCATIONS = ['highschool', 'associate', 'bachelor', 'master', 'doctorate'];
export const VERIFICATIONS = ['unverified', 'pending', 'verified', 'rejected'];
export const CENTRE_IDS = ['taipei', 'hsinchu', 'taichung', 'tainan', 'kaohsiung'];

export const ZODIACS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
];

export const CITIES_BY_REGION = {
  north: ['taipei', 'newTaipei', 'keelung', 'taoyuan', 'hsinchuCity', 'hsinchuCounty'],
  central: ['miaoli', 'taichung', 'changhua', 'nantou', 'yunlin'],
  south: ['chiayiCity', 'chiayiCounty', 'tainan', 'kaohsiung', 'pingtung'],
  east: ['yilan', 'hualien', 'taitung'],
  islands: ['penghu', 'kinmen', 'lienchiang'],
};
export const CITIES = Object.values(CITIES_BY_REGION).flat();

export const oppositeGender = (gender) => (gender === 'male' ? 'female' : 'male');
