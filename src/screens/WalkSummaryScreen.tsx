import { ScreenHeader } from '../components/common/ScreenHeader';

export function WalkSummaryScreen() {
  return <ScreenHeader title="WalkSummary" />;
}
