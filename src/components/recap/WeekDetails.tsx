import { useTranslation } from 'react-i18next';
import { STREAK_MIN_SUN_SECONDS } from '../../lib/recap/streak';
import type { WeekRecap } from '../../lib/recap/weekRecap';
import { toFullMinutes } from '../../lib/walk/rays';
import { AppText } from '../common/AppText';
import { MinutesCard } from './MinutesCard';
import { WeekStatistics } from './WeekStatistics';
import { WeekWeatherCard } from './WeekWeatherCard';

/** The cards of a week that has walks. */
export function WeekDetails({ week }: { week: WeekRecap }) {
  const { t } = useTranslation();
  return (
    <>
      <MinutesCard week={week} />
      <WeekStatistics week={week} />
      <WeekWeatherCard weather={week.weather} />
      <AppText variant="footnote" color="foregroundMuted" isCentered>
        {t('recap.streak.explanation', {
          minutes: toFullMinutes(STREAK_MIN_SUN_SECONDS),
        })}
      </AppText>
    </>
  );
}
