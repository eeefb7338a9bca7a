import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SettingsRow } from './SettingsRow';

interface Props {
  icon: LucideIcon;
  topic: 'privacy' | 'credits';
}

/** A row that expands to a few paragraphs about `topic`. */
export function DisclosureRow({ icon, topic }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const paragraphs = t(`settings.${topic}.paragraphs`, { returnObjects: true });
  return (
    <>
      <SettingsRow
        aria-expanded={isExpanded}
        icon={icon}
        title={t(`settings.${topic}.title`)}
        description={t(`settings.${topic}.description`)}
        accessory={<Chevron size={20} color={colors.foregroundMuted} />}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded &&
        paragraphs.map(paragraph => (
          <AppText key={paragraph} variant="caption" style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ paragraph: { marginBottom: spacing.md } });
