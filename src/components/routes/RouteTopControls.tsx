import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { MapGoalSwitch } from '../map/MapGoalSwitch';

/** From the safe area to just below the buttons. */
export const TOP_CONTROLS_HEIGHT = 66;

interface Props extends PropsWithChildren {
  onBack(): void;
}

/** `children` float below the buttons. */
export function RouteTopControls({ onBack, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { marginTop: insets.top }]}>
      <View style={styles.row}>
        <IconButton
          isFloating
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
        />
        <MapGoalSwitch />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
