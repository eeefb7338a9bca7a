import Move from 'lucide-react-native/icons/move';
import Shovel from 'lucide-react-native/icons/shovel';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getGrowth, getReachedStage } from '../../lib/island/growth';
import { STAGES, type Plant } from '../../lib/island/plant';
import { createStylesHook } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { PlantTile } from '../art/PlantTile';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { formatNextChange, formatStage } from './islandText';

const TILE_SIZE = 64;

interface Props {
  plant: Plant;
  nowMs: number;
  /** Leaves out the description, so that the card stays below the plots of a short screen. */
  isCompact: boolean;
  onMove(): void;
  onRemove(): void;
  onClose(): void;
}

export function PlantDetailsCard({
  plant,
  nowMs,
  isCompact,
  onMove,
  onRemove,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { speciesId } = plant;
  const reachedIndex = STAGES.indexOf(getReachedStage(plant, nowMs));
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.row}>
        <PlantTile
          speciesId={speciesId}
          stage={getGrowth(plant, nowMs).visibleStage}
          size={TILE_SIZE}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="heading" style={styles.name}>
            {t(`species.${speciesId}.name`)}
          </AppText>
          <View style={styles.stages}>
            {STAGES.map((stage, index) => (
              <View
                key={stage}
                style={[
                  styles.stage,
                  index <= reachedIndex && styles.reachedStage,
                ]}
              />
            ))}
          </View>
          <AppText variant="caption">
            {t('island.details.status', {
              stage: formatStage(plant, nowMs),
              nextChange: formatNextChange(plant, nowMs),
            })}
          </AppText>
        </View>
      </View>
      {!isCompact && (
        <AppText variant="caption" color="foregroundMuted">
          {t(`species.${speciesId}.description`)}
        </AppText>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Move}
          label={t('island.details.move')}
          onPress={onMove}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon={Shovel}
          label={t('island.details.remove')}
          onPress={onRemove}
          style={styles.action}
        />
      </View>
      <IconButton
        icon={X}
        label={t('common.close')}
        color="foregroundMuted"
        onPress={onClose}
        style={styles.close}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  name: { marginRight: spacing.xl },
  stages: { flexDirection: 'row', gap: 3 },
  stage: {
    width: spacing.xl,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reachedStage: { backgroundColor: colors.primary },
  action: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
  close: { position: 'absolute', top: 0, right: 0 },
}));
