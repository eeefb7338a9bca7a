import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useControllers } from '../../hooks/useControllers';
import type { Place } from '../../lib/geo/place';
import type { PlaceQuery } from '../../services/Geocoder';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { SaveFailureNotice } from '../common/SaveFailureNotice';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

interface Props extends PropsWithChildren {
  kind: PlaceQuery['kind'];
  label: string;
  hasSaveFailed: boolean;
  /** Stays above the keyboard in every state. */
  footer?: ReactNode;
  onPick(place: Place): void;
  onBack(): void;
}

/** A full-screen search field with its results. `children` show while there is no search. */
export function PlaceFinder({
  kind,
  label,
  hasSaveFailed,
  footer,
  onPick,
  onBack,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { deviceStatus, placeSearch } = useControllers();
  const status = useStore(placeSearch.store, state => state.status);
  const isOnline = useStore(deviceStatus.store, state => state.isOnline);
  const [text, setText] = useState('');

  useEffect(() => placeSearch.reset, [placeSearch]);

  function changeText(typedText: string): void {
    setText(typedText);
    placeSearch.setQuery(typedText, kind);
  }

  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={onBack}
          />
          <SearchField
            label={label}
            text={text}
            isLoading={status === 'loading'}
            onChangeText={changeText}
            onSubmit={placeSearch.searchNow}
          />
        </View>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {hasSaveFailed && <SaveFailureNotice />}
          {status === 'idle' && !isOnline && (
            <Notice icon={WifiOff} title={t(`search.${kind}.offline.title`)} />
          )}
          {status === 'idle' ? (
            children
          ) : (
            <SearchResults kind={kind} onPick={onPick} />
          )}
        </ScrollView>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
