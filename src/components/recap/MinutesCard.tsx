import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../i18n/formatters';
import { findPeakDay, type WeekRecap } from '../../lib/recap/weekRecap';
import { GOALS, type Goal } from '../../lib/sun/goal';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';
import { Touchable } from '../common/Touchable';
import { DailyMinutesChart } from './DailyMinutesChart';
import { formatLocalDate } from './formatRecapDates';
import { Quantity } from './Quantity';

interface GoalTotalProps {
  goal: Goal;
  minutes: number;
  isSelected: boolean;
  onSelect(): void;
}

function GoalTotal({ goal, minutes, isSelected, onSelect }: GoalTotalProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon: Icon, fill, softFill, text } = GOAL_APPEARANCE[goal];
  const name = t(`common.goal.${goal}`);
  const duration = formatMinutes(minutes);
  return (
    <Touchable
      role="radio"
      aria-label={t('recap.goalTotal', { goal: name, duration })}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.goalTotal,
        isSelected
          ? { backgroundColor: colors[softFill], borderColor: colors[fill] }
          : { borderColor: colors.border },
      ]}
    >
      <View style={styles.goalName}>
        <Icon size={15} color={colors[text]} />
        <AppText variant="caption" color={text}>
          {name}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{duration}</AppText>
    </Touchable>
  );
}

/** The week's total and daily bars, for its leading goal until the walker picks the other. */
export function MinutesCard({ week }: { week: WeekRecap }) {
  const { t } = useTranslation();
  const [selectedGoal, setSelectedGoal] = useState<Goal | null>(null);
  const goal = selectedGoal ?? week.leadingGoal;
  const wording = goal === 'sun' && week.hasOvercastSun ? 'overcastSun' : goal;
  const peakDay = findPeakDay(week, goal);
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="foregroundMuted">
          {t(`recap.total.${wording}`)}
        </AppText>
        <Quantity
          text={formatMinutes(week.minutes[goal])}
          numberVariant="display"
          unitVariant="heading"
        />
        <AppText variant="caption" color="foregroundMuted">
          {peakDay
            ? t(`recap.peakDay.${wording}`, {
                weekday: formatLocalDate(peakDay.date, 'weekday'),
              })
            : t(`recap.noMinutes.${goal}`)}
        </AppText>
      </View>
      <DailyMinutesChart days={week.days} goal={goal} />
      <View
        role="radiogroup"
        aria-label={t('recap.chartGoal')}
        style={styles.goalTotals}
      >
        {GOALS.map(option => (
          <GoalTotal
            key={option}
            goal={option}
            minutes={week.minutes[option]}
            isSelected={option === goal}
            onSelect={() => setSelectedGoal(option)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  goalTotals: { flexDirection: 'row', gap: spacing.sm },
  goalTotal: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radii.small,
  },
  goalName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
