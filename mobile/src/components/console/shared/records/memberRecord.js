import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeskCentre } from '../../../../store/console/desk';
import { useChangeRecordMutation, useRecordQuery } from '../../../../store/console/records';
import { space } from '../../../../theme';
import QueryView from '../../../layout/queryView';
import Screen from '../../../layout/screen';
import Text from '../../../layout/text';
import AccountCard from './accountCard';
import DecisionSheet from './decisionSheet';
import HistoryCard from './historyCard';
import IdentityCard from './identityCard';
import VerificationCard from './verificationCard';

export default function MemberRecord({ id }) {
  const { t } = useTranslation();
  const query = useRecordQuery(id);
  const [changeRecord] = useChangeRecordMutation();
  const { centreId } = useDeskCentre();
  const [decision, setDecision] = useState(null);
  const { profile, status, memberNo } = query.currentData ?? {};
  const name = profile?.nickname ?? t(status ? `records.unnamed.${status}` : 'records.title');
  const decide = (action, photo) => setDecision({ action, photo, profile });
  const save = (values) => changeRecord({ id, action: decision.action, ...values }).unwrap();

  return (
    <Screen
      scroll
      title={name}
      actions={
        <Text variant="small" color="body" mono selectable style={styles.number}>
          {memberNo}
        </Text>
      }
    >
      <QueryView query={query}>
        {(record) => (
          <>
            {record.profile && <VerificationCard record={record} decide={decide} />}
            {record.profile && <IdentityCard profile={record.profile} decide={decide} />}
            <AccountCard record={record} decide={decide} />
            <HistoryCard record={record} />
          </>
        )}
      </QueryView>
      {decision && (
        <DecisionSheet
          {...decision}
          deskCentreId={centreId}
          onSave={save}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ number: { paddingRight: space.md } });
