import { ScreenHeader } from '../components/common/ScreenHeader';

export function IslandScreen() {
  return <ScreenHeader title="Island" />;
}
