import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../lib/geo/place';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PlaceFinder } from '../search/PlaceFinder';
import { SearchPrompt } from '../search/SearchPrompt';

interface Props {
  hasSaveFailed: boolean;
  /** `city` is null when the walker continues without one. */
  onFinish(city: Place | null): void;
  onBack(): void;
}

/** Asks a walker without location where the map should open. */
export function CityChoice({ hasSaveFailed, onFinish, onBack }: Props) {
  const { t } = useTranslation();
  return (
    <PlaceFinder
      kind="city"
      label={t('search.field.city')}
      hasSaveFailed={hasSaveFailed}
      onPick={onFinish}
      onBack={onBack}
      footer={
        <Button
          variant="text"
          label={t('firstLaunch.city.skip')}
          onPress={() => onFinish(null)}
        />
      }
    >
      <Notice
        icon={MapPinOff}
        title={t('firstLaunch.city.locationOff.title')}
        body={t('firstLaunch.city.locationOff.body')}
      />
      <SearchPrompt
        title={t('search.prompt.city.title')}
        body={t('search.prompt.city.body')}
      />
    </PlaceFinder>
  );
}
