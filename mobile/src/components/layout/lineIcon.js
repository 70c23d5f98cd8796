import Icon from './icon';
import Row from './row';
import Text from './text';

/** An icon level with the first line of the `variant` text beside it, at any text size. */
export default function LineIcon({ variant = 'small', ...icon }) {
  return (
    <Row gap="none" aria-hidden>
      <Icon {...icon} />
      <Text variant={variant}>{'\u200b'}</Text>
    </Row>
  );
}
