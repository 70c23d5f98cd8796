import { useIsWide } from '../../layout/hooks/useIsWide';
import Stack from '../../layout/stack';

/** Equal columns when wide, and one above another on a phone. */
export default function Columns({ gap = 'lg', children }) {
  const isWide = useIsWide();
  return (
    <Stack gap={gap} style={isWide && { flexDirection: 'row' }}>
      {children.map((column, index) => (
        <Stack key={index} gap={gap} grow={isWide}>
          {column}
        </Stack>
      ))}
    </Stack>
  );
}
