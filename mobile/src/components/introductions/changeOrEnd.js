import { StyleSheet } from 'react-native';
import Button from '../layout/button';
import Row from '../layout/row';

/** Two buttons' props, side by side until large text stacks them. `change` may be false. */
export default function ChangeOrEnd({ change, end }) {
  return (
    <Row wrap>
      {change && <Button compact variant="secondary" style={styles.button} {...change} />}
      <Button compact variant="quietDanger" style={styles.button} {...end} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
