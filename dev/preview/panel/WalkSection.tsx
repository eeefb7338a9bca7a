import type { SectionProps } from './controls';

export function WalkSection(_props: SectionProps) {
  return null;
}
