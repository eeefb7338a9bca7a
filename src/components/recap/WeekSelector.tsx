import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RecapPage } from '../../controllers/personalData/recapController';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { formatWeekRange } from './formatRecapDates';

interface Props {
  page: RecapPage;
  onStep(direction: -1 | 1): void;
}

export function WeekSelector({ page, onStep }: Props) {
  const { t } = useTranslation();
  const range = formatWeekRange(page.week.weekStart, page.today);
  useAnnouncement(useIsFocused() ? range : null);
  return (
    <Card style={styles.selector}>
      <IconButton
        icon={ChevronLeft}
        label={t('recap.previousWeek')}
        isDisabled={!page.hasEarlierWeek}
        onPress={() => onStep(-1)}
      />
      <AppText variant="bodyStrong" isCentered style={styles.range}>
        {range}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('recap.nextWeek')}
        isDisabled={!page.hasLaterWeek}
        onPress={() => onStep(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingHorizontal: spacing.xs,
  },
  range: { flex: 1 },
});
