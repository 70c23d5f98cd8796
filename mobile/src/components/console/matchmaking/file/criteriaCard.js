import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CRITERIA, criteriaSchema } from '#rules/criteria.js';
import { useRecordCriteriaMutation } from '../../../../store/console/matchmaking';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Notice from '../../../layout/notice';
import Row from '../../../layout/row';
import Tag from '../../../layout/tag';
import Text from '../../../layout/text';
import TightText from '../../../layout/tightText';
import CriteriaFields from '../../../people/criteriaFields';
import { describeWish } from '../../../people/criteriaWords';

function CriteriaSheet({ member, criteria, onClose }) {
  const { t } = useTranslation();
  const [record] = useRecordCriteriaMutation();
  const form = useSchemaForm(criteriaSchema, criteria);
  return (
    <FormSheet
      title={t('matchmaking.criteria.of', { nickname: member.nickname })}
      form={form}
      onSave={(values) => record({ memberId: member.id, ...values }).unwrap()}
      done={t('matchmaking.savedAndTold')}
      button={{ title: t('common.save') }}
      onClose={onClose}
    >
      <Notice text={t('matchmaking.criteria.hint')} />
      <CriteriaFields form={form} mustHaveHint={t('matchmaking.criteria.mustHint')} />
    </FormSheet>
  );
}

export default function CriteriaCard({ member, criteria }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card
      title={t('matchmaking.criteria.title')}
      action={
        <Button
          compact
          variant="quiet"
          title={t('matchmaking.criteria.record')}
          onPress={() => setEditing(true)}
        />
      }
    >
      {CRITERIA.map((criterion) => (
        <Row key={criterion} wrap align="baseline">
          <TightText>
            <Text variant="small" color="muted" style={styles.name}>
              {t(`criterion.${criterion}`)}
            </Text>
          </TightText>
          <Text variant="small" style={styles.wish}>
            {describeWish(criteria, criterion)}
          </Text>
          {criteria.mustHaves.includes(criterion) && (
            <Tag tone="primary" label={t('matchmaking.criteria.must')} />
          )}
        </Row>
      ))}
      {isEditing && (
        <CriteriaSheet member={member} criteria={criteria} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { width: 96 },
  wish: { flexGrow: 1, flexBasis: 120 },
});
