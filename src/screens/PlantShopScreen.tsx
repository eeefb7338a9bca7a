import Flower2 from 'lucide-react-native/icons/flower-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../components/common/Notice';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { WalletBadge } from '../components/common/WalletBadge';
import { PurchasePanel } from '../components/shop/PurchasePanel';
import { SpeciesGrid } from '../components/shop/SpeciesGrid';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useControllers } from '../hooks/useControllers';
import { useIsPremium } from '../hooks/usePremium';
import { findEmptyPlot, PLOT_COUNT } from '../lib/island/plant';
import { getPurchaseBlocker, isSpeciesLocked } from '../lib/island/purchase';
import { SPECIES_CATALOG, type Species } from '../lib/island/species';
import type { StackScreenProps } from '../navigation/routes';

export function PlantShopScreen({
  navigation,
  route,
}: StackScreenProps<'PlantShop'>) {
  const { t } = useTranslation();
  const { island, progress } = useControllers();
  const plantCount = useStore(island.store, state => state.plants.length);
  const rays = useStore(progress.store, state => state.wallet.rays);
  const isPremium = useIsPremium();
  const [species, setSpecies] = useState(SPECIES_CATALOG[0]);

  // Chosen once, so that the purchase which fills the island does not bring up the full notice.
  const [plotIndex] = useState(() =>
    findEmptyPlot(island.store.getState().plants, route.params?.plotIndex),
  );

  const purchase = useAsyncAction(async () => {
    const result =
      plotIndex === null
        ? 'islandFull'
        : await island.buyPlant(species.id, plotIndex);
    if (result === 'saved') {
      navigation.popTo('Tabs', { screen: 'Island' });
    }
    return result;
  });

  const { clearOutcome } = purchase;
  const selectSpecies = useCallback(
    (pressedSpecies: Species) => {
      clearOutcome();
      setSpecies(pressedSpecies);
      if (isSpeciesLocked(pressedSpecies, isPremium)) {
        navigation.navigate('Premium');
      }
    },
    [navigation, isPremium, clearOutcome],
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={t('shop.title')}
        onBack={navigation.goBack}
        accessory={<WalletBadge />}
      />
      <SpeciesGrid
        selectedSpecies={species}
        rays={rays}
        isPremium={isPremium}
        header={
          plotIndex === null ? (
            <Notice
              tone="positive"
              icon={Flower2}
              title={t('shop.full.title')}
              body={t('shop.full.body', { plotCount: PLOT_COUNT })}
            />
          ) : null
        }
        onPressSpecies={selectSpecies}
      />
      <PurchasePanel
        species={species}
        blocker={getPurchaseBlocker(species, { isPremium, plantCount, rays })}
        rays={rays}
        isBuying={purchase.isPending || purchase.outcome === 'saved'}
        hasFailed={purchase.outcome === 'failed'}
        onBuy={purchase.run}
        onUnlock={() => navigation.navigate('Premium')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
