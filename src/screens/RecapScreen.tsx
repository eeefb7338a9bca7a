import { useFocusEffect } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/common/Button';
import { MessagePanel } from '../components/common/MessagePanel';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { EmptyWeekCard } from '../components/recap/EmptyWeekCard';
import { WeekDetails } from '../components/recap/WeekDetails';
import { WeekSelector } from '../components/recap/WeekSelector';
import { useControllers } from '../hooks/useControllers';
import type { TabScreenProps } from '../navigation/routes';
import { spacing } from '../styles/tokens';

export function RecapScreen({ navigation }: TabScreenProps<'Recap'>) {
  const { t } = useTranslation();
  const { recap } = useControllers();
  const { page, hasFailed } = useStore(recap.store);
  useFocusEffect(
    useCallback(() => {
      recap.showCurrentWeek();
    }, [recap]),
  );

  return (
    <>
      <ScreenHeader
        title={t('recap.title')}
        accessory={
          page?.isCurrentWeek === false && (
            <Button
              variant="text"
              label={t('recap.thisWeek')}
              onPress={recap.showCurrentWeek}
              style={styles.headerButton}
            />
          )
        }
      />
      <ScrollView
        contentContainerStyle={[styles.content, hasFailed && styles.centered]}
      >
        {hasFailed && (
          <MessagePanel
            icon={HardDrive}
            title={t('recap.loadFailed.title')}
            body={t('recap.loadFailed.body')}
          >
            <Button label={t('common.retry')} onPress={recap.reload} />
          </MessagePanel>
        )}
        {!hasFailed && page !== null && (
          <>
            <WeekSelector page={page} onStep={recap.showAdjacentWeek} />
            {page.week.walkCount > 0 ? (
              <WeekDetails key={page.week.weekStart} week={page.week} />
            ) : (
              <EmptyWeekCard page={page} />
            )}
            {page.week.walkCount === 0 && page.isCurrentWeek && (
              <Button
                label={t('recap.empty.action')}
                onPress={() => navigation.navigate('Map')}
              />
            )}
          </>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
