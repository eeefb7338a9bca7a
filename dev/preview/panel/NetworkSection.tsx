import { useStore } from 'zustand';
import { REMOTE_SERVICE_NAMES } from '../../fakes/fakeNetwork';
import {
  CheckboxField,
  Section,
  SelectField,
  type SectionProps,
} from './controls';

const SERVICE_STATES = [
  'working',
  'refused',
  'timeout',
  'malformed',
  'notConfigured',
] as const;

export function NetworkSection({ preview: { network } }: SectionProps) {
  const { isOnline, latencyMs, failures } = useStore(network.store);
  return (
    <Section title="Network">
      <CheckboxField
        label="Online"
        isChecked={isOnline}
        onChange={network.setOnline}
      />
      <SelectField
        label="Latency (ms)"
        value={latencyMs}
        options={[0, 1000, 3000, 12000]}
        onChange={network.setLatencyMs}
      />
      {REMOTE_SERVICE_NAMES.map(serviceName => (
        <SelectField
          key={serviceName}
          label={`Service: ${serviceName}`}
          value={failures[serviceName] ?? 'working'}
          options={SERVICE_STATES}
          onChange={state =>
            network.setFailure(
              serviceName,
              state === 'working' ? undefined : state,
            )
          }
        />
      ))}
    </Section>
  );
}
