import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  body?: string;
}

/** A centred empty or error state. `children` are its buttons. */
export function MessagePanel({ icon: Icon, title, body, children }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.iconDisc}>
        <Icon size={28} color={colors.primary} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText color="foregroundMuted" isCentered>
          {body}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  iconDisc: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
}));
