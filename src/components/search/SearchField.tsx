import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { MAX_SEARCH_TEXT_LENGTH } from '../../lib/search/searchText';
import { createStylesHook, useTheme } from '../../styles/theme';
import {
  BUTTON_HEIGHT,
  fonts,
  MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

interface Props {
  label: string;
  text: string;
  isLoading: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function SearchField({
  label,
  text,
  isLoading,
  onChangeText,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator
            aria-label={t('search.searching')}
            color={colors.primary}
          />
        ) : (
          <Search size={20} color={colors.foregroundMuted} />
        )}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        placeholderTextColor={colors.foregroundMuted}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={CircleX}
          label={t('search.clearText')}
          color="foregroundMuted"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    height: BUTTON_HEIGHT,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  icon: { alignItems: 'center', width: 44, paddingLeft: spacing.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.foreground,
    fontFamily: fonts.medium,
    fontSize: 17,
  },
}));
