import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Place } from '../../lib/geo/place';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface Props {
  start: Place | null;
  onSearch(): void;
  onPickOnMap?(): void;
  onUseLocation?(): void;
}

/** The editable From field. */
export function StartField({
  start,
  onSearch,
  onPickOnMap,
  onUseLocation,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const name = start?.name ?? t('routes.from.placeholder');
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('routes.from.action', { name })}
        onPress={() => onSearch()}
        style={styles.field}
      >
        <AppText variant="caption" color="foregroundMuted">
          {t('routes.from.label')}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={start ? 'foreground' : 'primary'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </AppText>
        <Search size={18} color={colors.foregroundMuted} />
      </Touchable>
      {onPickOnMap && (
        <IconButton
          icon={MapPinPlus}
          label={t('routes.from.pickOnMap')}
          color="primary"
          onPress={onPickOnMap}
          style={styles.button}
        />
      )}
      {onUseLocation && (
        <IconButton
          icon={LocateFixed}
          label={t('routes.from.useLocation')}
          color="primary"
          onPress={onUseLocation}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  name: { flex: 1 },
  button: { borderRadius: radii.pill, backgroundColor: colors.primarySoft },
}));
