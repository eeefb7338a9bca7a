import { ScreenHeader } from '../components/common/ScreenHeader';

export function RouteOptionsScreen() {
  return <ScreenHeader title="RouteOptions" />;
}
