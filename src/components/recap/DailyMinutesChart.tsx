import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../i18n/formatters';
import type { DayRecap } from '../../lib/recap/weekRecap';
import type { Goal } from '../../lib/sun/goal';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';
import { ChartBar, FutureDayMark, MIN_BAR_HEIGHT } from './ChartBar';
import { formatLocalDate } from './formatRecapDates';

const MAX_BAR_HEIGHT = 102;
/** The lowest top of the scale, so that a 2-minute day does not fill the chart. */
const MIN_SCALE_MINUTES = 20;

interface DayColumnProps {
  day: DayRecap;
  goal: Goal;
  scaleMinutes: number;
  plotHeight: number;
}

function DayColumn({ day, goal, scaleMinutes, plotHeight }: DayColumnProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, softFill, text } = GOAL_APPEARANCE[goal];
  const minutes = day.minutes[goal];
  const barHeight = Math.round(
    MIN_BAR_HEIGHT + ((plotHeight - MIN_BAR_HEIGHT) * minutes) / scaleMinutes,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t(`recap.dayMinutes.${day.isFuture ? 'future' : goal}`, {
        weekday: formatLocalDate(day.date, 'weekday'),
        duration: formatMinutes(minutes),
      })}
      style={styles.column}
    >
      <View style={[styles.plot, { paddingTop: plotHeight - barHeight }]}>
        {day.isFuture ? (
          <FutureDayMark />
        ) : (
          <>
            <AppText
              variant="captionStrong"
              color={minutes > 0 ? 'foreground' : 'foregroundMuted'}
              isCentered
              style={styles.value}
            >
              {minutes}
            </AppText>
            <ChartBar
              key={goal}
              height={barHeight}
              color={minutes > 0 ? colors[fill] : colors.border}
            />
          </>
        )}
      </View>
      <View
        style={[
          styles.weekday,
          day.isToday && { backgroundColor: colors[softFill] },
        ]}
      >
        <AppText
          variant="footnote"
          color={day.isToday ? text : 'foregroundMuted'}
          isCentered
        >
          {formatLocalDate(day.date, 'shortWeekday')}
        </AppText>
      </View>
    </View>
  );
}

interface Props {
  days: readonly DayRecap[];
  goal: Goal;
  /** Leaves no room for bars, for a week without walks. */
  isFlat?: boolean;
}

export function DailyMinutesChart({ days, goal, isFlat = false }: Props) {
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map(day => day.minutes[goal]),
  );
  return (
    <View style={styles.chart}>
      {days.map(day => (
        <DayColumn
          key={day.date}
          day={day}
          goal={goal}
          scaleMinutes={scaleMinutes}
          plotHeight={isFlat ? MIN_BAR_HEIGHT : MAX_BAR_HEIGHT}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, justifyContent: 'flex-end', gap: 6 },
  plot: { paddingHorizontal: spacing.xs },
  value: { marginBottom: 2, marginHorizontal: -spacing.xs },
  weekday: { paddingVertical: 3, borderRadius: radii.pill, overflow: 'hidden' },
});
