import { ScreenHeader } from '../components/common/ScreenHeader';

export function SearchScreen() {
  return <ScreenHeader title="Search" />;
}
