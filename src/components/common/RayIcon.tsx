import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const STAR_PATH =
  'M12 1.5Q13.6 10.4 22.5 12Q13.6 13.6 12 22.5Q10.4 13.6 1.5 12Q10.4 10.4 12 1.5Z';

export function RayIcon({ size = 20 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={colors.sun}
        stroke={colors.sun}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
