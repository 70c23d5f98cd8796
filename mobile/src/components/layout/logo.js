import { colors } from '../../theme';
import { Path, Rect, Svg } from './shapes';

export default function Logo({ size = 72 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.primary} />
      <Path
        d="M32 50C20 41.5 13 34.5 13 26.5 13 20.5 17.5 16 23 16c3.8 0 7 2 9 5 2-3 5.2-5 9-5 5.5 0 10 4.5 10 10.5C51 34.5 44 41.5 32 50Z"
        fill={colors.inverse}
      />
      <Path
        d="m24.5 31.5 5.5 5.5 10-10.5"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
