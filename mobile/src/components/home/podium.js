import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Card from '../layout/card';
import Row from '../layout/row';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import MemberName from '../people/memberName';
import Portrait from '../people/portrait';
import MemberLink from './memberLink';
import Popularity from './popularity';

function Place({ member, rank }) {
  if (!member) return <View style={styles.place} />;
  const isFirst = rank === 1;
  return (
    <MemberLink member={member} style={styles.place}>
      <Portrait member={member} size={isFirst ? 96 : 72} ring={isFirst ? 'primary' : 'tint'} />
      <View style={[styles.medal, isFirst && styles.firstMedal]}>
        <Text variant="small" mono color={isFirst ? 'inverse' : 'primaryStrong'}>
          {rank}
        </Text>
      </View>
      <View style={styles.name}>
        <MemberName member={member} showAge={false} />
      </View>
      <Popularity member={member} />
    </MemberLink>
  );
}

function Podium({ members }) {
  return (
    <Card>
      <TightText>
        <Row gap="xs" align="flex-end">
          {[2, 1, 3].map((rank) => (
            <Place key={rank} member={members[rank - 1]} rank={rank} />
          ))}
        </Row>
      </TightText>
    </Card>
  );
}

export default memo(Podium);

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', gap: 2 },
  medal: {
    minWidth: 28,
    minHeight: 28,
    marginTop: -space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.tint,
  },
  firstMedal: { backgroundColor: colors.primary },
  name: { maxWidth: '100%' },
});
