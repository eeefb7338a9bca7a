import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../styles/theme';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', icon: 'foregroundMuted' },
  positive: { fill: 'primarySoft', icon: 'primary' },
  error: { fill: 'dangerSoft', icon: 'danger' },
} as const;

interface Props {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** Draws a raised card, for use over the map or the island. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Its action sits under the body, or beside a title that stands alone. */
export function Notice({
  icon: Icon,
  title,
  body,
  tone = 'neutral',
  action,
  onDismiss,
  isFloating = false,
  style,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, icon } = TONE_COLORS[tone];
  useAnnouncement(tone === 'error' ? title : null);
  return (
    <View
      role="alert"
      style={[
        styles.notice,
        { backgroundColor: colors[isFloating ? 'surface' : fill] },
        isFloating && styles.floating,
        style,
      ]}
    >
      <View>
        <Icon size={20} color={colors[icon]} />
      </View>
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        {body !== undefined && (
          <>
            <AppText variant="caption" color="foregroundMuted">
              {body}
            </AppText>
            {action && (
              <Button variant="text" {...action} style={styles.stackedAction} />
            )}
          </>
        )}
      </View>
      {body === undefined && action && (
        <Button variant="text" {...action} style={styles.inlineAction} />
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color="foregroundMuted"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  text: { flex: 1, paddingVertical: spacing.md },
  stackedAction: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  inlineAction: { paddingHorizontal: 0 },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
