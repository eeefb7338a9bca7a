import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props extends PropsWithChildren {
  title: string;
  footer?: string;
}

/** A titled card with a divider between each of its `children`. */
export function SettingsSection({ title, footer, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="captionStrong"
        color="foregroundMuted"
        style={styles.inset}
      >
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && styles.divider}>{child}</View>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText
          variant="footnote"
          color="foregroundMuted"
          style={styles.inset}
        >
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
