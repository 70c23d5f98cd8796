import { useTranslation } from 'react-i18next';
import { useStaffIntroductionQuery } from '../../../store/console/matchmaking';
import Button from '../../layout/button';
import Card from '../../layout/card';
import QueryView from '../../layout/queryView';
import Screen from '../../layout/screen';
import MeetingDetails from '../shared/meetings/meetingDetails';
import { namesOf } from '../shared/meetings/wording';
import Pane from '../shared/pane';

export default function MeetingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useStaffIntroductionQuery(route.params.id);
  const { currentData } = query;
  return (
    <Screen title={currentData ? namesOf(currentData) : t('matchmaking.pane.introductions')}>
      <QueryView query={query}>
        {(introduction) => (
          <Pane key={introduction.id}>
            <Card>
              <MeetingDetails introduction={introduction} showsHistory />
            </Card>
            <Button
              variant="secondary"
              title={t('matchmaking.meeting.openRequest')}
              onPress={() => navigation.push('ConsoleMatchQueue', { id: introduction.requestId })}
            />
          </Pane>
        )}
      </QueryView>
    </Screen>
  );
}
