import { StyleSheet } from 'react-native';
import Row from '../layout/row';
import Text from '../layout/text';
import VerifiedBadge from './verifiedBadge';

/** The nickname, a lighter age, and the badge. */
export default function MemberName({ member, variant = 'body', showAge = true }) {
  const isLarge = variant === 'title';
  return (
    <Row style={styles.name}>
      <Text variant={variant} bold={variant === 'body'} numberOfLines={isLarge ? undefined : 1}>
        {member.nickname}
      </Text>
      {showAge && (
        <Text variant={variant} role={undefined} color="body" style={styles.age}>
          {member.age}
        </Text>
      )}
      {member.verified && <VerifiedBadge size={isLarge ? 22 : 16} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { gap: 6, flexShrink: 1 },
  age: { flexShrink: 0, fontWeight: '400' },
});
