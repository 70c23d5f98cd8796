import { CRITERION_LISTS, OPEN_CRITERIA } from '#rules/criteria.js';
import { i18n } from '../../services/language';

/** What a member is, by one of CRITERIA. */
export function describeTrait(member, criterion) {
  if (criterion === 'age') return i18n.t('criteriaWords.age.value', { value: member.age });
  if (criterion === 'height') return i18n.t('people.height', { cm: member.heightCm });
  return i18n.t(`${criterion}.${member[criterion]}`);
}

export const describeTraits = (member, criteria) =>
  criteria.map((criterion) => describeTrait(member, criterion)).join(' · ');

/** What someone's criteria ask for, by one of CRITERIA. */
export function describeWish(criteria, criterion) {
  if (criterion in CRITERION_LISTS) {
    const names = criteria[CRITERION_LISTS[criterion]].map((code) =>
      i18n.t(`${criterion}.${code}`),
    );
    return names.join(i18n.t('criteriaWords.comma')) || i18n.t('criteriaWords.any');
  }
  const [low, high] = [`${criterion}Min`, `${criterion}Max`];
  const [hasMin, hasMax] = [low, high].map((end) => criteria[end] !== OPEN_CRITERIA[end]);
  if (!hasMin && !hasMax) return i18n.t('criteriaWords.any');
  const shape = hasMin && hasMax ? 'between' : hasMin ? 'from' : 'upTo';
  return i18n.t(`criteriaWords.${criterion}.${shape}`, { min: criteria[low], max: criteria[high] });
}
