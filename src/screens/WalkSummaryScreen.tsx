import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { MessagePanel } from '../components/common/MessagePanel';
import { Notice } from '../components/common/Notice';
import { SummaryBackdrop } from '../components/walk/SummaryBackdrop';
import { SummaryBreakdown } from '../components/walk/SummaryBreakdown';
import { SummaryFigures } from '../components/walk/SummaryFigures';
import { SummaryHero } from '../components/walk/SummaryHero';
import { useWalkSummary } from '../hooks/useWalkSummary';
import { formatMinutes } from '../i18n/formatters';
import { MINUTE_MS } from '../lib/time/durations';
import { IDLE_TIMEOUT_MS } from '../lib/walk/idleDetector';
import type { StackScreenProps } from '../navigation/routes';
import { useTheme } from '../styles/theme';
import { spacing } from '../styles/tokens';

const HERO_SHARE_OF_HEIGHT = 0.2;

export function WalkSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'WalkSummary'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const heroSize = useSafeAreaFrame().height * HERO_SHARE_OF_HEIGHT;
  const { summary, isAutomatic, hasFailed, retry } = useWalkSummary(
    route.params.walkId,
  );
  const isTooShort = summary?.walk.status === 'discarded';
  const openMap = () => navigation.popTo('Tabs', { screen: 'Map' });
  const openIsland = () => navigation.popTo('Tabs', { screen: 'Island' });

  return (
    <View style={styles.screen}>
      {summary && <SummaryBackdrop walk={summary.walk} />}
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {summary && <SummaryHero walk={summary.walk} size={heroSize} />}
        {isAutomatic && (
          <Notice
            icon={AlarmClockCheck}
            tone="positive"
            title={t('walk.summary.automatic.title')}
            body={t('walk.summary.automatic.body', {
              duration: formatMinutes(IDLE_TIMEOUT_MS / MINUTE_MS),
            })}
          />
        )}
        {summary && !isTooShort && (
          <>
            <SummaryFigures {...summary} />
            <SummaryBreakdown walk={summary.walk} />
          </>
        )}
        {!summary && hasFailed && (
          <MessagePanel
            icon={HardDrive}
            title={t('walk.summary.failed.title')}
            body={t('walk.summary.failed.body')}
          >
            <Button
              label={t('common.retry')}
              variant="secondary"
              onPress={retry}
            />
          </MessagePanel>
        )}
        {!summary && !hasFailed && (
          <ActivityIndicator
            aria-label={t('walk.summary.loading')}
            color={colors.primary}
          />
        )}
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={openMap}
          style={styles.close}
        />
      </ScrollView>
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {isTooShort ? (
          <Button label={t('walk.summary.backToMap')} onPress={openMap} />
        ) : (
          <Button label={t('walk.summary.visitIsland')} onPress={openIsland} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  close: { position: 'absolute', top: spacing.xs, right: spacing.sm },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
