import { ScreenHeader } from '../components/common/ScreenHeader';

export function PlantShopScreen() {
  return <ScreenHeader title="PlantShop" />;
}
