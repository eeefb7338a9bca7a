import { ScreenHeader } from '../components/common/ScreenHeader';

export function ActiveWalkScreen() {
  return <ScreenHeader title="ActiveWalk" />;
}
