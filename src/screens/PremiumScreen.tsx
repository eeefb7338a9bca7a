import { ScreenHeader } from '../components/common/ScreenHeader';

export function PremiumScreen() {
  return <ScreenHeader title="Premium" />;
}
