import type { SectionProps } from './controls';

export function PlacesSection(_props: SectionProps) {
  return null;
}
