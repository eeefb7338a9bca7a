import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  DEPARTURE_STEP_MIN,
  MAX_DEPARTURE_OFFSET_MIN,
} from '../../controllers/routes/routePlannerState';
import { useControllers } from '../../hooks/useControllers';
import { useDepartureTimeMs } from '../../hooks/useDepartureTimeMs';
import { useThrottledCallback } from '../../hooks/useThrottledCallback';
import { formatClockTime, formatMinutes } from '../../i18n/formatters';
import { useTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

/** Each preview scores the routes and sends new shadows to the map. */
const PREVIEW_INTERVAL_MS = 90;

function DepartureSliderRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { routePlanner } = useControllers();
  const offsetMin = useStore(
    routePlanner.store,
    state => state.departureOffsetMin,
  );
  const time = formatClockTime(useDepartureTimeMs());
  const label =
    offsetMin === 0
      ? t('routes.departure.now')
      : t('routes.departure.later', { time });
  const { scheduleCall, cancelCall } = useThrottledCallback(
    routePlanner.previewDepartureOffset,
    PREVIEW_INTERVAL_MS,
  );

  function commitOffset(newOffsetMin: number): void {
    cancelCall();
    routePlanner.commitDepartureOffset(newOffsetMin);
  }

  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <Slider
        // The slider passes its props to a native view, which does not map aria-* names.
        accessibilityLabel={t('routes.departure.label')}
        accessibilityValue={{ text: label }}
        value={offsetMin}
        minimumValue={0}
        maximumValue={MAX_DEPARTURE_OFFSET_MIN}
        step={DEPARTURE_STEP_MIN}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={scheduleCall}
        onSlidingComplete={commitOffset}
        style={styles.slider}
      />
      <AppText variant="caption" color="foregroundMuted">
        {t('routes.card.extra', {
          duration: formatMinutes(MAX_DEPARTURE_OFFSET_MIN),
        })}
      </AppText>
    </View>
  );
}

/** Memoised, because in a browser the slider loses its position if it renders during its first layout. */
export const DepartureSlider = memo(DepartureSliderRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The width keeps the track still under the finger while the label changes.
  label: { minWidth: 88 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
