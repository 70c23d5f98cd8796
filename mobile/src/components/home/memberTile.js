import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, shadow } from '../../theme';
import Facts from '../layout/facts';
import Photo from '../layout/photo';
import Stack from '../layout/stack';
import TightText from '../layout/tightText';
import MemberName from '../people/memberName';
import MemberLink from './memberLink';

function MemberTile({ member, style }) {
  const { t } = useTranslation();
  return (
    <MemberLink member={member} style={[styles.tile, style]}>
      <Photo url={member.photos[0]} style={styles.photo} />
      <TightText>
        <Stack gap="none" padding="md">
          <MemberName member={member} />
          <Facts
            variant="caption"
            color="muted"
            facts={[t(`city.${member.city}`), t('people.height', { cm: member.heightCm })]}
          />
        </Stack>
      </TightText>
    </MemberLink>
  );
}

export default memo(MemberTile);

const styles = StyleSheet.create({
  tile: { borderRadius: radii.card, backgroundColor: colors.card, ...shadow },
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
