import { defineEndpoints, pagedQuery } from '../api';

const providesTags = ['Matchmaking', 'Members'];
// Also after a refusal, which usually means that a colleague or a member got there first.
const invalidatesTags = ['Matchmaking'];

const requests = '/staff/match-requests';
const introductions = '/staff/introductions';

const joinSets = (filters) =>
  Object.fromEntries(
    Object.entries(filters).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join(',') || undefined : value,
    ]),
  );

export const {
  useMatchQueueInfiniteQuery,
  useMatchmakersQuery,
  useMatchFileQuery,
  useShortlistQuery,
  useMeetingSlotsQuery,
  useStaffIntroductionQuery,
  useDayBoardQuery,
  useIntroductionOutcomesQuery,
  useSaveRequestForMemberMutation,
  useChangeRequestMutation,
  useSetSavedCandidateMutation,
  useAddMatchNoteMutation,
  useRecordCriteriaMutation,
  useProposeIntroductionMutation,
  useChangeIntroductionMutation,
} = defineEndpoints(['Matchmaking'], (build) => {
  const read = (query) => build.query({ query, providesTags });
  const write = (query) => build.mutation({ query, invalidatesTags });
  return {
    matchQueue: pagedQuery(build, {
      query: (filters) => ({ url: '/staff/match-queue', params: { ...filters, limit: 50 } }),
      providesTags,
    }),
    matchmakers: build.query({
      query: () => '/staff/matchmakers',
      transformResponse: ({ items }) => items,
    }),
    matchFile: read(({ requestId, memberId }) =>
      requestId ? `${requests}/${requestId}` : `/staff/members/${memberId}/match-file`,
    ),
    shortlist: read(({ requestId, ...filters }) => ({
      url: `${requests}/${requestId}/shortlist`,
      params: joinSets(filters),
    })),
    /** For moving `introductionId`, or else for proposing `partnerId` on `requestId`. */
    meetingSlots: read(({ introductionId, requestId, ...params }) => ({
      url: `${introductionId ? introductions : requests}/${introductionId ?? requestId}/slots`,
      params,
    })),
    staffIntroduction: read((id) => `${introductions}/${id}`),
    dayBoard: read((params) => ({ url: '/staff/day-board', params })),
    introductionOutcomes: read((params) => ({ url: '/staff/introduction-outcomes', params })),

    saveRequestForMember: write(({ id, memberId, ...data }) =>
      id
        ? { method: 'PUT', url: `${requests}/${id}`, data }
        : { method: 'POST', url: requests, data: { ...data, memberId } },
    ),
    /** `action` is claim, hand-over or close. */
    changeRequest: write(({ id, action, data }) => ({
      method: 'POST',
      url: `${requests}/${id}/${action}`,
      data,
    })),
    setSavedCandidate: write(({ requestId, memberId, on }) => ({
      method: on ? 'PUT' : 'DELETE',
      url: `${requests}/${requestId}/saved/${memberId}`,
    })),
    addMatchNote: write(({ memberId, ...data }) => ({
      method: 'POST',
      url: `/staff/members/${memberId}/match-notes`,
      data,
    })),
    recordCriteria: write(({ memberId, ...data }) => ({
      method: 'PUT',
      url: `/staff/members/${memberId}/criteria`,
      data,
    })),
    proposeIntroduction: write((data) => ({ method: 'POST', url: introductions, data })),
    /** `action` is move, keep-time, arrived, held, no-show or cancel. */
    changeIntroduction: write(({ id, action, data }) => ({
      method: 'POST',
      url: `${introductions}/${id}/${action}`,
      data,
    })),
  };
});
