import type { PropsWithChildren } from 'react';
import type { Preview } from '../createPreview';

export interface SectionProps {
  preview: Preview;
}

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxField({
  label,
  isChecked,
  onChange,
}: CheckboxFieldProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** Renders one button per entry of `actions`, labelled with its key. */
export function ButtonRow({
  actions,
}: {
  actions: Record<string, () => unknown>;
}) {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}
