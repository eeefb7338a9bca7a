import { creditRays } from '../../../src/storage/walletRepository';
import { ISLAND_SCENARIOS } from '../../scenarios/islandScenarios';
import { ButtonRow, Section, type SectionProps } from './controls';

export function IslandSection({ preview }: SectionProps) {
  /** The app reads its database at start-up, so a write from outside needs a restart. */
  async function restartAfter(write: unknown): Promise<void> {
    await write;
    preview.restartApp();
  }

  return (
    <Section title="Island (restarts the app)">
      <ButtonRow
        actions={{
          '+50 rays': () => restartAfter(creditRays(preview.database, 50)),
          '+500 rays': () => restartAfter(creditRays(preview.database, 500)),
          'Add a sunny walk': () =>
            restartAfter(ISLAND_SCENARIOS['pet-calm'](preview)),
        }}
      />
    </Section>
  );
}
