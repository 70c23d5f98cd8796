import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_ROWS } from '#rules/limits.js';
import { useShortlistQuery } from '../../../../store/console/matchmaking';
import Button from '../../../layout/button';
import Chip from '../../../layout/chip';
import EmptyState from '../../../layout/emptyState';
import Notice from '../../../layout/notice';
import QueryView from '../../../layout/queryView';
import Row from '../../../layout/row';
import Pane from '../../shared/pane';
import CandidateCard from './candidateCard';
import FilterSheet from './filterSheet';
import ProposalSheet from './proposalSheet';

const AT_A_TIME = 20;

export default function ShortlistPane({ file, onProposed }) {
  const { t } = useTranslation();
  const { request } = file;
  const [filters, setFilters] = useState({});
  const [withRequest, setWithRequest] = useState(false);
  const [limit, setLimit] = useState(AT_A_TIME);
  const [isFiltering, setFiltering] = useState(false);
  const [partner, setPartner] = useState(null);
  const query = useShortlistQuery({ requestId: request.id, ...filters, withRequest, limit });
  const filterCount = Object.keys(filters).length;

  const list = ({ items }) => (
    <>
      {items.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('matchmaking.shortlist.emptyTitle')}
          text={t('matchmaking.shortlist.emptyText')}
        />
      )}
      {items.map((candidate, index) => (
        <CandidateCard
          key={candidate.member.id}
          file={file}
          candidate={candidate}
          startsOpen={index === 0}
          onPropose={() => setPartner(candidate.member)}
        />
      ))}
      {items.length >= limit && limit < PAGE_ROWS && (
        <Button
          variant="secondary"
          title={t('matchmaking.shortlist.more')}
          onPress={() => setLimit(limit + AT_A_TIME)}
        />
      )}
    </>
  );

  return (
    <Pane>
      {Boolean(request.notes) && (
        <Notice tone="neutral" icon="chatbox-ellipses-outline" text={request.notes} />
      )}
      <Row wrap>
        <Chip
          role="button"
          aria-checked={undefined}
          icon="funnel-outline"
          label={t('matchmaking.shortlist.filters') + (filterCount ? ` · ${filterCount}` : '')}
          selected={filterCount > 0}
          onPress={() => setFiltering(true)}
        />
        <Chip
          label={t('matchmaking.shortlist.withRequest')}
          selected={withRequest}
          onPress={() => setWithRequest(!withRequest)}
        />
      </Row>
      {/* The last answer stays up while a longer one loads, which keeps the place in the list. */}
      <QueryView query={query.isFetching ? { ...query, currentData: query.data } : query}>
        {list}
      </QueryView>
      {isFiltering && (
        <FilterSheet filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
      {partner && (
        <ProposalSheet
          file={file}
          partner={partner}
          onSent={onProposed}
          onClose={() => setPartner(null)}
        />
      )}
    </Pane>
  );
}
