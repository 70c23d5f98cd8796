import Icon from './icon';
import Row from './row';
import Text from './text';

/** An icon level with the first line of the small text beside it, at any text size. */
export default function LineIcon(icon) {
  return (
    <Row gap="none" aria-hidden>
      <Icon {...icon} />
      <Text variant="small">{'\u200b'}</Text>
    </Row>
  );
}
