import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { RecapPage } from '../../controllers/personalData/recapController';
import { useControllers } from '../../hooks/useControllers';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppliedPetType } from '../../hooks/usePremium';
import { createStylesHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PetPortrait } from '../art/PetPortrait';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DailyMinutesChart } from './DailyMinutesChart';

const PET_SIZE = 152;
const COMPACT_PET_SIZE = 72;

export function EmptyWeekCard({ page }: { page: RecapPage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const petType = useAppliedPetType();
  const petSize = useIsShortScreen() ? COMPACT_PET_SIZE : PET_SIZE;
  const { settings } = useControllers();
  const goal = useStore(settings.store, state => state.defaultGoal);
  const tense = page.isCurrentWeek ? 'current' : 'past';
  return (
    <Card style={styles.card}>
      <View style={styles.petDisc}>
        <PetPortrait petType={petType} mood="quiet" size={petSize} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {t(`recap.empty.${tense}Title`)}
        </AppText>
        <AppText color="foregroundMuted" isCentered>
          {t(`recap.empty.${tense}Body`, { pet: t(`common.pet.${petType}`) })}
        </AppText>
      </View>
      <DailyMinutesChart days={page.week.days} goal={goal} isFlat />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.lg },
  petDisc: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  text: { gap: spacing.xs },
}));
