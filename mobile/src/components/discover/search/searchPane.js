import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CRITERIA, OPEN_CRITERIA } from '#rules/criteria.js';
import { useMatchingMembersInfiniteQuery } from '../../../store/members';
import Button from '../../layout/button';
import PagedList from '../../layout/pagedList';
import Row from '../../layout/row';
import Tag from '../../layout/tag';
import { describeWish } from '../../people/criteriaWords';
import MemberRow from '../../people/memberRow';
import FiltersSheet from './filtersSheet';
import { useSearchFilters } from './useSearchFilters';

export default function SearchPane() {
  const { t } = useTranslation();
  const [filters, setFilters] = useSearchFilters();
  const [isEditing, setEditing] = useState(false);
  const query = useMatchingMembersInfiniteQuery(filters);
  const edit = () => setEditing(true);
  const narrowed = CRITERIA.filter(
    (name) => describeWish(filters, name) !== describeWish(OPEN_CRITERIA, name),
  );

  return (
    <>
      <PagedList
        query={query}
        header={
          <Row padding="lg">
            <Row wrap grow gap="xs">
              <Tag large tone="primary" label={t(`members.genders.${filters.gender}`)} />
              {narrowed.map((name) => (
                <Tag key={name} large tone="primary" label={describeWish(filters, name)} />
              ))}
            </Row>
            <Button
              compact
              icon="options-outline"
              title={t('memberSearch.filters')}
              onPress={edit}
            />
          </Row>
        }
        empty={{
          icon: 'search-outline',
          title: t('memberSearch.nobody'),
          text: t('memberSearch.nobodyText'),
          action: { title: t('memberSearch.change'), onPress: edit },
        }}
        renderItem={(member) => <MemberRow member={member} chevron />}
      />
      {isEditing && (
        <FiltersSheet filters={filters} onSearch={setFilters} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
