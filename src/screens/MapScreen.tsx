import { ScreenHeader } from '../components/common/ScreenHeader';

export function MapScreen() {
  return <ScreenHeader title="Map" />;
}
