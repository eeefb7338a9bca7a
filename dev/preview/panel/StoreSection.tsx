import { useStore } from 'zustand';
import { entitlementSchema } from '../../../src/lib/entitlement/entitlement';
import type { FakeFile } from '../../fakes/fakeFileSharer';
import { NOTIFICATION_PERMISSIONS } from '../../fakes/fakeNotifier';
import {
  ButtonRow,
  CheckboxField,
  Section,
  SelectField,
  type SectionProps,
} from './controls';

function downloadFile({ name, chunks }: FakeFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(chunks));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function StoreSection({ preview }: SectionProps) {
  const { appLifecycle, billing, fileSharer, notifier } = preview;
  const { account } = useStore(billing.store);
  const { permission, reminder } = useStore(notifier.store);
  const { sharedFile, isDiskFull } = useStore(fileSharer.store);

  /** Applies `change` as the store or the system settings would: in the background. */
  function changeOutsideApp(change: () => void): void {
    appLifecycle.setForeground(false);
    change();
    appLifecycle.setForeground(true);
  }

  return (
    <Section title="Store, reminder and export">
      <SelectField
        label="Subscription"
        value={account.state}
        options={entitlementSchema.shape.state.options}
        onChange={state =>
          changeOutsideApp(() => billing.setSubscription(state))
        }
      />
      <CheckboxField
        label="Subscription renews"
        isChecked={account.isRenewing}
        onChange={billing.setRenewing}
      />
      <SelectField
        label="Notification permission"
        value={permission}
        options={NOTIFICATION_PERMISSIONS}
        onChange={value =>
          changeOutsideApp(() => notifier.setPermission(value))
        }
      />
      {reminder && (
        <p>
          Reminder at {new Date(reminder.deliverAtMs).toLocaleString()}:{' '}
          {reminder.title}. {reminder.body}
        </p>
      )}
      <CheckboxField
        label="Export finds the disk full"
        isChecked={isDiskFull}
        onChange={fileSharer.setDiskFull}
      />
      {sharedFile && (
        <ButtonRow
          actions={{ 'Download the export': () => downloadFile(sharedFile) }}
        />
      )}
    </Section>
  );
}
