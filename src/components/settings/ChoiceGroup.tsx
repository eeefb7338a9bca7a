import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { SettingsField } from './SettingsField';

/** A labelled row of ChoiceTiles. */
export function ChoiceGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <SettingsField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {children}
      </View>
    </SettingsField>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: 2, marginHorizontal: -spacing.xs },
});
