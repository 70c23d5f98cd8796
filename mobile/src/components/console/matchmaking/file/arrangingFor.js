import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showMenu } from '../../../../services/dialogs';
import { colors, space } from '../../../../theme';
import Button from '../../../layout/button';
import { useIsWide } from '../../../layout/hooks/useIsWide';
import IconButton from '../../../layout/iconButton';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';
import MemberName from '../../../people/memberName';
import Portrait from '../../../people/portrait';
import { useRequestActions } from '../hooks/useRequestActions';
import CloseRequestSheet from './closeRequestSheet';
import NoteSheet from './noteSheet';
import RequestSheet from './requestSheet';

/** Stays above every pane, so that nobody proposes for the wrong member. */
export default function ArrangingFor({ file, isRequestLive, onRequestOpened }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { member, request } = file;
  const { claim, handOver, isBusy } = useRequestActions(request);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const owner = request?.owner
    ? t('matchmaking.request.owner', { name: request.owner.name })
    : t('matchmaking.unclaimed');
  const facts = isRequestLive
    ? [member.memberNo, t(`centre.${request.centreId}`), owner]
    : [member.memberNo, t('matchmaking.request.none')];

  const item = (key, icon, onPress) => ({ label: t(`matchmaking.${key}`), icon, onPress });
  const requestItems = [
    item('request.edit', 'options-outline', () => setSheet('request')),
    handOver && item('request.handOver', 'swap-horizontal', handOver),
    { ...item('request.close', 'archive-outline', () => setSheet('close')), danger: true },
  ];
  const openMenu = () =>
    showMenu({
      title: member.nickname,
      actions: [
        item('notes.add', 'create-outline', () => setSheet('note')),
        item('file.record', 'person-circle-outline', () =>
          navigation.push('ConsoleMembers', { id: member.id }),
        ),
        ...(isRequestLive ? requestItems : []),
      ],
    });

  return (
    <Row gap="md" style={styles.header}>
      <Portrait member={member} size={isWide ? 52 : 40} ring="card" />
      <Stack gap="none" grow>
        <Row wrap style={styles.line}>
          {isRequestLive && (
            <Text variant={isWide ? 'small' : 'caption'} color="primaryStrong" bold>
              {t('matchmaking.file.arrangingFor')}
            </Text>
          )}
          <MemberName member={member} variant="subheading" />
        </Row>
        <Text variant="caption" color="body" numberOfLines={2}>
          {facts.join(' · ')}
        </Text>
      </Stack>
      <Row gap="none">
        {isRequestLive && !request.owner && (
          <Button compact title={t('matchmaking.request.claim')} loading={isBusy} onPress={claim} />
        )}
        {!isRequestLive && member.verified && member.status === 'active' && (
          <Button
            compact
            title={t('matchmaking.request.open')}
            onPress={() => setSheet('request')}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('matchmaking.file.actions')}
          color="primaryStrong"
          onPress={openMenu}
        />
      </Row>
      {sheet === 'note' && <NoteSheet member={member} onClose={close} />}
      {sheet === 'request' && (
        <RequestSheet file={file} onOpened={onRequestOpened} onClose={close} />
      )}
      {sheet === 'close' && <CloseRequestSheet request={request} onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    backgroundColor: colors.tint,
  },
  line: { rowGap: 0 },
});
