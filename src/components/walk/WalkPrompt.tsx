import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Route from 'lucide-react-native/icons/route';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useControllers } from '../../hooks/useControllers';
import type { Prompt } from '../../hooks/useWalkMessages';
import { formatMinutes } from '../../i18n/formatters';
import type { Goal } from '../../lib/sun/goal';
import { MINUTE_MS } from '../../lib/time/durations';
import type { RouteOffer } from '../../lib/walk/routeOffer';
import { spacing } from '../../styles/tokens';
import { GOAL_APPEARANCE } from '../common/GoalSwitch';
import { Notice } from '../common/Notice';

function PromptNotice(props: ComponentProps<typeof Notice>) {
  // Notice announces errors itself. On a walk, every prompt appears unasked.
  useAnnouncement(props.tone === 'error' ? null : props.title);
  return <Notice {...props} isFloating style={styles.notice} />;
}

function WalkWriteFailureNotice({
  failure,
}: {
  failure: 'endFailed' | 'unsaved';
}) {
  const { t } = useTranslation();
  const { walkTracker } = useControllers();
  return (
    <PromptNotice
      icon={HardDrive}
      tone="error"
      title={t(`walk.${failure}.title`)}
      body={t(`walk.${failure}.body`)}
      action={{
        label: t('common.retry'),
        onPress:
          failure === 'endFailed' ? walkTracker.endWalk : walkTracker.retrySave,
      }}
    />
  );
}

function PausedNotice({ pausedMs }: { pausedMs: number }) {
  const { t } = useTranslation();
  const { backgroundWalk } = useControllers();
  const duration =
    pausedMs < MINUTE_MS
      ? t('walk.paused.underAMinute')
      : formatMinutes(Math.round(pausedMs / MINUTE_MS));
  return (
    <PromptNotice
      icon={CirclePause}
      title={t('walk.paused.title', { duration })}
      body={t('walk.paused.body')}
      onDismiss={backgroundWalk.dismissPause}
    />
  );
}

function RerouteNotice() {
  const { t } = useTranslation();
  const { routeAdvisor } = useControllers();
  const { isRerouting, rerouteFailure } = useStore(routeAdvisor.store);
  if (isRerouting) {
    return <PromptNotice icon={Route} title={t('walk.offRoute.searching')} />;
  }
  const action = {
    label: t(rerouteFailure ? 'common.retry' : 'walk.offRoute.action'),
    onPress: routeAdvisor.reroute,
  };
  return (
    <PromptNotice
      icon={Route}
      tone={rerouteFailure ? 'neutral' : 'positive'}
      title={t(
        rerouteFailure
          ? `walk.offRoute.failure.${rerouteFailure}`
          : 'walk.offRoute.prompt',
      )}
      action={rerouteFailure === 'notConfigured' ? undefined : action}
    />
  );
}

function OfferNotice({ offer, goal }: { offer: RouteOffer; goal: Goal }) {
  const { t } = useTranslation();
  const { routeAdvisor } = useControllers();
  const gain = t(`walk.offer.body.${goal}`, {
    percent: offer.goalPercent,
    currentPercent: offer.currentGoalPercent,
  });
  return (
    <PromptNotice
      icon={GOAL_APPEARANCE[goal].icon}
      tone="positive"
      title={t(`walk.offer.title.${goal}`)}
      body={
        offer.extraMin > 0
          ? t('walk.offer.longer', {
              gain,
              duration: formatMinutes(offer.extraMin),
            })
          : gain
      }
      action={{
        label: t('walk.offer.action'),
        onPress: routeAdvisor.acceptOffer,
      }}
      onDismiss={routeAdvisor.dismissOffer}
    />
  );
}

export function WalkPrompt({ prompt }: { prompt: Prompt }) {
  switch (prompt.kind) {
    case 'endFailed':
    case 'unsaved':
      return <WalkWriteFailureNotice failure={prompt.kind} />;
    case 'paused':
      return <PausedNotice pausedMs={prompt.pausedMs} />;
    case 'offRoute':
      return <RerouteNotice />;
    case 'offer':
      return <OfferNotice offer={prompt.offer} goal={prompt.goal} />;
  }
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
