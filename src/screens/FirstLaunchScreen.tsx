import { ScreenHeader } from '../components/common/ScreenHeader';

export function FirstLaunchScreen() {
  return <ScreenHeader title="FirstLaunch" />;
}
