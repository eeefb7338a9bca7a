import { ScreenHeader } from '../components/common/ScreenHeader';

export function RecapScreen() {
  return <ScreenHeader title="Recap" />;
}
