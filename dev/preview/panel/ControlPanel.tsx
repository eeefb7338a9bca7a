import { SCENARIO_NAMES } from '../../scenarios/arrangeScenarios';
import { Section, SelectField, type SectionProps } from './controls';
import { DeviceSection } from './DeviceSection';
import { IslandSection } from './IslandSection';
import { NetworkSection } from './NetworkSection';
import { PlacesSection } from './PlacesSection';
import { StoreSection } from './StoreSection';
import { TimeSection } from './TimeSection';
import { WalkSection } from './WalkSection';

const SAVED_SESSION = 'saved session';

function openScenario(name: string): void {
  location.search = name === SAVED_SESSION ? '' : `?scenario=${name}`;
}

export function ControlPanel({ preview }: SectionProps) {
  const scenarioName =
    new URLSearchParams(location.search).get('scenario') ?? SAVED_SESSION;
  const options = [
    ...new Set([SAVED_SESSION, ...SCENARIO_NAMES, scenarioName]),
  ];
  return (
    <aside className="panel">
      <h1>Preview controls</h1>
      <Section title="Scenario">
        <SelectField
          label="Start from"
          value={scenarioName}
          options={options}
          onChange={openScenario}
        />
      </Section>
      <PlacesSection preview={preview} />
      <TimeSection preview={preview} />
      <WalkSection preview={preview} />
      <IslandSection preview={preview} />
      <StoreSection preview={preview} />
      <DeviceSection preview={preview} />
      <NetworkSection preview={preview} />
    </aside>
  );
}
