import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  PREMIUM_PET_TYPES,
  PREMIUM_THEME_IDS,
} from '../../lib/entitlement/premiumChoices';
import { SPECIES_CATALOG } from '../../lib/island/species';
import { createStylesHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { PetPortrait } from '../art/PetPortrait';
import { PlantTile } from '../art/PlantTile';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ThemePreview } from './ThemePreview';

const PREVIEW_SIZE = 44;
/** With less room than this, the previews move below the text. */
const MIN_TEXT_WIDTH = 148;
const PREMIUM_SPECIES = SPECIES_CATALOG.filter(species => species.premium);
const FEATURED_SPECIES_IDS = ['cherry', 'birdOfParadise', 'lemon'] as const;

interface RowProps extends PropsWithChildren {
  benefit: 'plants' | 'themes' | 'pets';
  count: number;
}

function BenefitRow({ benefit, count, children }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(`premium.benefits.${benefit}.title`, { count })}
        </AppText>
        <AppText variant="footnote" color="foregroundMuted">
          {t(`premium.benefits.${benefit}.body`)}
        </AppText>
      </View>
      <View style={styles.previews}>{children}</View>
    </View>
  );
}

export function PremiumBenefits() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <BenefitRow benefit="plants" count={PREMIUM_SPECIES.length}>
        {FEATURED_SPECIES_IDS.map(id => (
          <PlantTile
            key={id}
            speciesId={id}
            stage="blooming"
            size={PREVIEW_SIZE}
          />
        ))}
      </BenefitRow>
      <BenefitRow benefit="themes" count={PREMIUM_THEME_IDS.length}>
        {PREMIUM_THEME_IDS.map(themeId => (
          <View key={themeId} style={styles.preview}>
            <ThemePreview themeId={themeId} size={PREVIEW_SIZE} />
          </View>
        ))}
      </BenefitRow>
      <BenefitRow benefit="pets" count={PREMIUM_PET_TYPES.length}>
        {PREMIUM_PET_TYPES.map(petType => (
          <View key={petType} style={styles.preview}>
            <PetPortrait
              petType={petType}
              mood="calm"
              size={PREVIEW_SIZE - 2}
            />
          </View>
        ))}
      </BenefitRow>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.md, padding: spacing.md, paddingLeft: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  // One width for every row, so that all rows wrap or none does.
  previews: {
    flexDirection: 'row',
    gap: spacing.xs,
    width: 3 * PREVIEW_SIZE + 2 * spacing.xs,
  },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
