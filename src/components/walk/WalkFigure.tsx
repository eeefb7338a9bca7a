import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** Precedes the label. */
  marker?: ReactNode;
}

/** One large number of a row, with its label beneath. */
export function WalkFigure({ label, value, unit, marker }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('walk.panel.figure', {
        label,
        value: unit ? `${value} ${unit}` : value,
      })}
      style={styles.figure}
    >
      <AppText variant="number" numberOfLines={1}>
        {value}
        {unit && (
          <AppText variant="caption" color="foregroundMuted">
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
      <View style={styles.label}>
        {marker}
        <AppText variant="caption" color="foregroundMuted">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
