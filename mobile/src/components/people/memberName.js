import { StyleSheet } from 'react-native';
import { lengthOf } from '#rules/text.js';
import Row from '../layout/row';
import Text from '../layout/text';
import VerifiedBadge from './verifiedBadge';

// Up to this length, large text moves the age to the next line before it cuts the name.
const SHORT_NAME = 8;

/** The nickname, a lighter age, and the badge. */
export default function MemberName({ member, variant = 'body', showAge = true }) {
  const isLarge = variant === 'title';
  return (
    <Row wrap={showAge && (isLarge || lengthOf(member.nickname) <= SHORT_NAME)} style={styles.name}>
      <Text variant={variant} bold={variant === 'body'} numberOfLines={isLarge ? undefined : 1}>
        {member.nickname}
      </Text>
      {/* Together, so that the badge is never left on a line of its own. */}
      {(showAge || member.verified) && (
        <Row style={styles.marks}>
          {showAge && (
            <Text variant={variant} role={undefined} color="body" style={styles.age}>
              {member.age}
            </Text>
          )}
          {member.verified && <VerifiedBadge size={isLarge ? 22 : 16} />}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { columnGap: 6, rowGap: 0, flexShrink: 1 },
  marks: { gap: 6 },
  age: { flexShrink: 0, fontWeight: '400' },
});
