import { useTranslation } from 'react-i18next';
import { PlaceFinder } from '../components/search/PlaceFinder';
import { SearchSuggestions } from '../components/search/SearchSuggestions';
import { useAsyncAction } from '../hooks/useAsyncAction';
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

  // The focus checks ignore a second tap that lands while the screen fades out.
  function close(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function pickDestination(place: Place): void {
    if (navigation.isFocused()) {
      routePlanner.planTo(place);
      // A failure to extend the recent list must not block the route.
      recentDestinations.add(place).catch(() => {});
      navigation.popTo('RouteOptions');
    }
  }

  function pickStart(place: Place | null): void {
    routePlanner.setStart(place);
    close();
  }

  const cityChange = useAsyncAction(async ({ name, position }: Place) => {
    await settings.update({ city: { name, position } });
    // A start picked earlier lies in the previous city.
    pickStart(null);
  });
  const recentClearing = useAsyncAction(recentDestinations.clear);

  const pickPlace = {
    destination: pickDestination,
    start: pickStart,
    city: cityChange.run,
  }[target];

  return (
    <PlaceFinder
      kind={target === 'city' ? 'city' : 'address'}
      label={t(`search.field.${target}`)}
      hasSaveFailed={
        cityChange.outcome === 'failed' || recentClearing.outcome === 'failed'
      }
      onPick={pickPlace}
      onBack={close}
    >
      <SearchSuggestions
        target={target}
        onPick={pickPlace}
        onPickMyLocation={() => pickStart(null)}
        onClearRecent={recentClearing.run}
      />
    </PlaceFinder>
  );
}
