import { useIsFocused } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { createTheme, ThemeContext, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { WalletBadge } from '../common/WalletBadge';

interface Props {
  isSkyDark: boolean;
  onOpenShop(): void;
}

/** The header and the status bar take their colours from the sky, not from the system's scheme. */
export function IslandHeader({ isSkyDark, onOpenShop }: Props) {
  const { t } = useTranslation();
  const { id: themeId } = useTheme();
  const isFocused = useIsFocused();
  const theme = useMemo(
    () => createTheme(themeId, isSkyDark ? 'dark' : 'light'),
    [themeId, isSkyDark],
  );
  return (
    <ThemeContext value={theme}>
      {isFocused && (
        <StatusBar barStyle={isSkyDark ? 'light-content' : 'dark-content'} />
      )}
      <ScreenHeader
        title={t('common.tabs.Island')}
        accessory={
          <View style={styles.accessories}>
            <WalletBadge />
            <IconButton
              icon={Store}
              label={t('shop.title')}
              color="primary"
              isFloating
              onPress={onOpenShop}
            />
          </View>
        }
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  accessories: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
