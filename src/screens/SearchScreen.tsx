import { useTranslation } from 'react-i18next';
import { PlaceFinder } from '../components/search/PlaceFinder';
import { SearchSuggestions } from '../components/search/SearchSuggestions';
import { useSaveAction } from '../components/search/useSaveAction';
import { useControllers } from '../hooks/useControllers';
import type { Place } from '../lib/geo/place';
import type { StackScreenProps } from '../navigation/routes';

export function SearchScreen({
  navigation,
  route,
}: StackScreenProps<'Search'>) {
  const { target } = route.params;
  const { t } = useTranslation();
  const { recentDestinations, routePlanner, settings } = useControllers();
  const { hasFailed, runSave } = useSaveAction();

  function pickDestination(place: Place): void {
    routePlanner.planTo(place);
    // A destination missing from the recent list must not block its route.
    recentDestinations.add(place).catch(() => {});
    navigation.popTo('RouteOptions');
  }

  function pickStart(place: Place | null): void {
    routePlanner.setStart(place);
    navigation.goBack();
  }

  function pickCity({ name, position }: Place): void {
    runSave(async () => {
      await settings.update({ city: { name, position } });
      routePlanner.setStart(null);
      navigation.goBack();
    });
  }

  /** Ignores a second tap that lands while the screen fades out. */
  function whileFocused<Value>(pick: (value: Value) => void) {
    return (value: Value) => navigation.isFocused() && pick(value);
  }

  const pickPlace = whileFocused(
    { destination: pickDestination, start: pickStart, city: pickCity }[target],
  );

  return (
    <PlaceFinder
      kind={target === 'city' ? 'city' : 'address'}
      label={t(`search.field.${target}`)}
      hasSaveFailed={hasFailed}
      onPick={pickPlace}
      onBack={navigation.goBack}
    >
      <SearchSuggestions
        target={target}
        onPick={pickPlace}
        onPickMyLocation={() => whileFocused(pickStart)(null)}
        onClearRecent={() => runSave(recentDestinations.clear)}
      />
    </PlaceFinder>
  );
}
