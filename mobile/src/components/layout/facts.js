import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Row from './row';
import Text from './text';

/** Short phrases on a line that breaks between them, not inside "165 公分". Takes Text's props. */
export default function Facts({ facts, ...text }) {
  return (
    <Row wrap gap="none" style={styles.line}>
      {facts.filter(Boolean).map((fact, index, { length }) => (
        <Text key={index} {...text}>
          {index < length - 1 ? `${fact} ·` : fact}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.xs },
});
