import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOP_SCORE } from '#rules/score.js';
import { toastFailure } from '../../../../services/dialogs';
import { useSetSavedCandidateMutation } from '../../../../store/console/matchmaking';
import { space } from '../../../../theme';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import IconButton from '../../../layout/iconButton';
import Row from '../../../layout/row';
import Tag from '../../../layout/tag';
import Text from '../../../layout/text';
import TightText from '../../../layout/tightText';
import { describeTraits } from '../../../people/criteriaWords';
import MemberName from '../../../people/memberName';
import FileLink from '../../shared/fileLink';
import Comparison from './comparison';

function Marks({ candidate: { asked, saved, meetsMustHaves, request, liveInvitations } }) {
  const { t } = useTranslation();
  const marks = [
    asked && { key: 'asked', tone: 'primary', icon: 'heart' },
    saved && { key: 'saved', tone: 'primary', icon: 'bookmark' },
    !meetsMustHaves && { key: 'missesMustHave', tone: 'danger' },
    request && { key: 'hasRequest', tone: 'success' },
    liveInvitations > 0 && { key: 'invitations', tone: 'waiting' },
  ].filter(Boolean);
  if (marks.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {marks.map(({ key, ...tag }) => (
        <Tag
          key={key}
          label={t(`matchmaking.shortlist.${key}`, { count: liveInvitations })}
          {...tag}
        />
      ))}
    </Row>
  );
}

export default function CandidateCard({ file, candidate, startsOpen, onPropose }) {
  const { t } = useTranslation();
  const [setSaved, { isLoading }] = useSetSavedCandidateMutation();
  const [isOpen, setOpen] = useState(startsOpen);
  const { member, score, saved } = candidate;
  const { nickname } = member;

  const toggleSaved = () =>
    setSaved({ requestId: file.request.id, memberId: member.id, on: !saved })
      .unwrap()
      .catch(toastFailure);

  return (
    <Card role="group" aria-label={nickname} style={styles.card}>
      <Row wrap>
        <FileLink member={member} size={64} style={styles.person}>
          <MemberName member={member} />
          <Text variant="small" color="body">
            {describeTraits(member, ['city', 'height', 'education'])}
          </Text>
          <Marks candidate={candidate} />
        </FileLink>
        <TightText>
          <Row wrap gap="xs" style={styles.actions}>
            <Text mono color="primaryStrong" style={styles.score}>
              {score}
              <Text variant="caption" mono color="muted">
                /{TOP_SCORE}
              </Text>
            </Text>
            <Button
              compact
              variant="quiet"
              icon={isOpen ? 'chevron-up' : 'chevron-down'}
              title={t('matchmaking.shortlist.compare')}
              aria-expanded={isOpen}
              style={styles.compare}
              onPress={() => setOpen(!isOpen)}
            />
            <IconButton
              icon={saved ? 'bookmark' : 'bookmark-outline'}
              label={t(`matchmaking.shortlist.${saved ? 'unsave' : 'save'}`, { nickname })}
              color="primary"
              size={20}
              disabled={isLoading}
              onPress={toggleSaved}
            />
            <Button compact title={t('matchmaking.shortlist.propose')} onPress={onPropose} />
          </Row>
        </TightText>
      </Row>
      {isOpen && (
        <TightText>
          <Comparison file={file} candidate={candidate} />
        </TightText>
      )}
      {isOpen && Boolean(member.bio) && (
        <Text variant="small" color="body">
          {member.bio}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  person: { flexGrow: 1, flexBasis: 260 },
  actions: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
  compare: { paddingLeft: space.sm, paddingRight: 0 },
  score: { fontSize: 20, flexShrink: 0 },
});
