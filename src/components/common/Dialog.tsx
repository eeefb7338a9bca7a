import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';

interface Props extends PropsWithChildren {
  title: string;
  body: string;
  /** Called by Android's back button. */
  onRequestClose(): void;
}

/** A modal question, visible while mounted. `children` are its buttons. */
export function Dialog({ title, body, onRequestClose, children }: Props) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        bounces={false}
      >
        <View style={styles.dialog}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color="foregroundMuted" isCentered>
            {body}
          </AppText>
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
