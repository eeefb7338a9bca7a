import { useStore } from 'zustand';
import { WALKING_SPEED_MPS } from '../../../src/lib/routing/routeOption';
import {
  ButtonRow,
  CheckboxField,
  Section,
  SelectField,
  type SectionProps,
} from './controls';

const SPEEDS_MPS = { standing: 0, walking: WALKING_SPEED_MPS, cycling: 6 };
const PACES = Object.keys(SPEEDS_MPS) as (keyof typeof SPEEDS_MPS)[];

export function WalkSection({ preview }: SectionProps) {
  const { appLifecycle, backgroundTracking, locationProvider } = preview;
  const { configure, walkFor } = locationProvider;
  const { hasSignal, gpsQuality, speedMps, isWrongTurn } = useStore(
    locationProvider.store,
  );
  const { isAllowed, notification } = useStore(backgroundTracking.store);

  async function walkInBackground(durationS: number): Promise<void> {
    appLifecycle.setForeground(false);
    await walkFor(durationS);
    appLifecycle.setForeground(true);
  }

  return (
    <Section title="Walk">
      <ButtonRow
        actions={{
          '+1 minute': () => walkFor(60),
          '+5 minutes': () => walkFor(300),
          '3 minutes in the pocket': () => walkInBackground(180),
        }}
      />
      <SelectField
        label="Pace"
        value={PACES.find(pace => SPEEDS_MPS[pace] === speedMps) ?? 'walking'}
        options={PACES}
        onChange={pace => configure({ speedMps: SPEEDS_MPS[pace] })}
      />
      <SelectField
        label="GPS"
        value={gpsQuality}
        options={['exact', 'noisy', 'weak']}
        onChange={quality => configure({ gpsQuality: quality })}
      />
      <CheckboxField
        label="GPS signal"
        isChecked={hasSignal}
        onChange={isChecked => configure({ hasSignal: isChecked })}
      />
      <CheckboxField
        label="Wrong turn"
        isChecked={isWrongTurn}
        onChange={isChecked => configure({ isWrongTurn: isChecked })}
      />
      <CheckboxField
        label="Next walk may track in the background"
        isChecked={isAllowed}
        onChange={backgroundTracking.setAllowed}
      />
      {notification && (
        <p>
          Notification: {notification.title}. {notification.body}
        </p>
      )}
    </Section>
  );
}
