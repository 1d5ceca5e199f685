import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../styles';

export function Logo({ size = 44 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44" aria-hidden>
      <Rect width={44} height={44} rx={12} fill={colors.brand} />
      <Path
        d="M13 12h9a10 10 0 0 1 0 20h-9zM21.5 17.5v9M17 22h9"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
