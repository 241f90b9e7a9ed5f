import { useEffect, useReducer, type ReactElement } from 'react';
import type { FakeServices } from '../../test/fakes/createFakeServices';

export interface ControlsProps {
  services: FakeServices;
}

/** Re-renders four times a second, because the fakes are plain mutable objects. Returns a function that re-renders now. */
export function usePolling(): () => void {
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setInterval(forceRender, 250);
    return () => clearInterval(timer);
  }, []);
  return forceRender;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Checkbox({
  label,
  value,
  onChange,
}: ControlProps<boolean>): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
