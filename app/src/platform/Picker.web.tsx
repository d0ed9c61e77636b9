import { useState, type ReactNode } from 'react';
import type { PickerProps } from './types';

const covering = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  fontSize: 17,
  boxSizing: 'border-box',
} as const;

/** The browser's own input lies unseen over the control, as it would write dates in the browser's language. */
export function Picker({ mode, value, onChange, label, children }: PickerProps): ReactNode {
  const [active, setActive] = useState(false);
  return (
    <div style={{ position: 'relative' }}>
      {children({ active })}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        style={covering}
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setActive(true)}
        onBlur={() => setActive(false)}
      />
    </div>
  );
}
