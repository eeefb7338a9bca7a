import { ScreenHeader } from '../components/common/ScreenHeader';

export function LaunchScreen() {
  return <ScreenHeader title="Launch" />;
}
