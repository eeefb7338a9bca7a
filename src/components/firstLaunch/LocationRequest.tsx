import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SaveFailureNotice } from '../common/SaveFailureNotice';
import { SceneFrame } from './SceneFrame';
import { ScenePage } from './ScenePage';
import { SCENE_SIZE } from './sceneParts';
import { TownDiorama } from './TownDiorama';

const REASONS = [
  { id: 'routes', Icon: Route },
  { id: 'rays', Icon: Footprints },
  { id: 'privacy', Icon: ShieldCheck },
] as const;

const SCENE = (
  <SceneFrame sky="fresh">
    <TownDiorama size={SCENE_SIZE} overlay="position" />
  </SceneFrame>
);

interface Props {
  hasSaveFailed: boolean;
  onAllow(): void;
  onDecline(): void;
}

/** Says what location is for, before the system asks. */
export function LocationRequest({ hasSaveFailed, onAllow, onDecline }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.page}>
        <ScenePage scene={SCENE} title={t('firstLaunch.location.title')}>
          {REASONS.map(({ id, Icon }) => (
            <View key={id} style={styles.reason}>
              <View style={styles.iconDisc}>
                <Icon size={20} color={colors.primary} />
              </View>
              <AppText color="foregroundMuted" style={styles.reasonText}>
                {t(`firstLaunch.location.reasons.${id}`)}
              </AppText>
            </View>
          ))}
        </ScenePage>
      </View>
      <View style={styles.footer}>
        {hasSaveFailed && <SaveFailureNotice />}
        <Button
          icon={LocateFixed}
          label={t('firstLaunch.location.allow')}
          onPress={onAllow}
        />
        <Button
          variant="text"
          label={t('firstLaunch.location.decline')}
          onPress={onDecline}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1 },
  page: { flex: 1, paddingTop: spacing.sm },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconDisc: {
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  reasonText: { flex: 1 },
  footer: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.xs },
}));
