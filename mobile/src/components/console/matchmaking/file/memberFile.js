import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '#rules/introduction.js';
import { useMatchFileQuery } from '../../../../store/console/matchmaking';
import QueryView from '../../../layout/queryView';
import Segmented from '../../../layout/segmented';
import TightText from '../../../layout/tightText';
import ShortlistPane from '../shortlist/shortlistPane';
import ArrangingFor from './arrangingFor';
import IntroductionsPane from './introductionsPane';
import ProfilePane from './profilePane';

const PANE_FOR_STATE = { open: 'shortlist', arranging: 'introductions' };

function OpenFile({ file, opensAtWork, meetingId, onRequestOpened }) {
  const { t } = useTranslation();
  const { request, introductions } = file;
  const [chosen, choose] = useState();
  const [opening] = useState(
    meetingId ? 'introductions' : opensAtWork && PANE_FOR_STATE[request.state],
  );
  const isRequestLive = Boolean(request) && request.state !== 'closed';
  const panes = ['profile', isRequestLive && 'shortlist', 'introductions'].filter(Boolean);
  const pane = panes.find((name) => name === (chosen ?? opening)) ?? 'profile';
  const live = introductions.filter(isLive).length;

  return (
    <>
      <TightText>
        <ArrangingFor file={file} isRequestLive={isRequestLive} onRequestOpened={onRequestOpened} />
        <Segmented
          value={pane}
          onChange={choose}
          choices={panes.map((value) => ({
            value,
            label: t(`matchmaking.pane.${value}`),
            count: value === 'introductions' ? live : 0,
          }))}
        />
      </TightText>
      {pane === 'profile' && <ProfilePane file={file} />}
      {pane === 'shortlist' && (
        <ShortlistPane file={file} onProposed={() => choose('introductions')} />
      )}
      {pane === 'introductions' && (
        <IntroductionsPane
          introductions={introductions}
          firstId={meetingId}
          onFindPartner={isRequestLive && (() => choose('shortlist'))}
        />
      )}
    </>
  );
}

/** Opened from a request, it starts on the pane where that request's work is, or on `meetingId`. */
export default function MemberFile({ requestId, memberId, meetingId }) {
  // A request opened here takes the place of the closed one that was being shown.
  const [openedId, setOpenedId] = useState();
  const query = useMatchFileQuery({ requestId: openedId ?? requestId, memberId });
  return (
    <QueryView query={query}>
      {(file) => (
        <OpenFile
          file={file}
          opensAtWork={Boolean(openedId ?? requestId)}
          onRequestOpened={setOpenedId}
          meetingId={meetingId}
        />
      )}
    </QueryView>
  );
}
