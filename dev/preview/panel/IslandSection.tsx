import type { SectionProps } from './controls';

export function IslandSection(_props: SectionProps) {
  return null;
}
