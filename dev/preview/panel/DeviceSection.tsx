import { useState } from 'react';
import { useStore } from 'zustand';
import type { LocationAccess } from '../../../src/services/location';
import {
  ButtonRow,
  CheckboxField,
  Section,
  SelectField,
  type SectionProps,
} from './controls';

const PROMPT_ANSWERS = ['precise', 'approximate', 'denied'] as const;
const WRITE_STATEMENTS = /^\s*(INSERT|UPDATE|DELETE)/;

export function DeviceSection({ preview }: SectionProps) {
  const { appLifecycle, database, permissions } = preview;
  const { access, promptAnswer } = useStore(permissions.store);
  const { isForeground } = useStore(appLifecycle.store);
  const [areWritesFailing, setWritesFailing] = useState(false);

  /** Changes `newAccess` as the system settings would: with the app in the background. */
  function changeAccess(newAccess: LocationAccess): void {
    appLifecycle.setForeground(false);
    permissions.setAccess(newAccess);
    appLifecycle.setForeground(true);
  }

  function changeWriteFailure(isFailing: boolean): void {
    database.setFailurePattern(isFailing ? WRITE_STATEMENTS : null);
    setWritesFailing(isFailing);
  }

  return (
    <Section title="Phone">
      <SelectField<LocationAccess>
        label="Location access"
        value={access}
        options={['undetermined', ...PROMPT_ANSWERS]}
        onChange={changeAccess}
      />
      <SelectField
        label="Answer to the prompt"
        value={promptAnswer}
        options={PROMPT_ANSWERS}
        onChange={permissions.setPromptAnswer}
      />
      <CheckboxField
        label="App in the foreground"
        isChecked={isForeground}
        onChange={appLifecycle.setForeground}
      />
      <CheckboxField
        label="Database writes fail"
        isChecked={areWritesFailing}
        onChange={changeWriteFailure}
      />
      <ButtonRow actions={{ 'Kill and reopen the app': preview.restartApp }} />
    </Section>
  );
}
