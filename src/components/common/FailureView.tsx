import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { Button } from './Button';
import { MessagePanel } from './MessagePanel';

interface Props {
  icon: LucideIcon;
  failure: 'crash' | 'storageFailure';
  onRecover(): void;
}

/** Fills the screen when the navigator cannot be shown. */
export function FailureView({ icon, failure, onRecover }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MessagePanel
        icon={icon}
        title={t(`common.${failure}.title`)}
        body={t(`common.${failure}.body`)}
      >
        <Button label={t(`common.${failure}.action`)} onPress={onRecover} />
      </MessagePanel>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
