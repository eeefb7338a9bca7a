import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { TownDiorama } from '../firstLaunch/TownDiorama';

/** Keeps the text above the keyboard, which takes about 40% of the height. */
const ART_SHARE_OF_FRAME_HEIGHT = 0.26;

interface Props {
  title: string;
  body: string;
}

/** Invites a search while the field is empty. */
export function SearchPrompt({ title, body }: Props) {
  const frame = useSafeAreaFrame();
  return (
    <View style={styles.prompt}>
      <TownDiorama
        size={frame.height * ART_SHARE_OF_FRAME_HEIGHT}
        overlay="pin"
      />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="foregroundMuted" isCentered>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
