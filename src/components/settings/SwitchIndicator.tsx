import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../../styles/theme';
import { radii } from '../../styles/tokens';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

/** Shows the state of a row that is itself the switch. It takes no input. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, {
      duration: SLIDE_DURATION_MS,
    });
    return { transform: [{ translateX }] };
  }, [isOn]);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, slide]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.foregroundMuted,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.foregroundMuted,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
