import type { ReactElement } from 'react';

interface SegmentedControlProps<Value> {
  label: string;
  value: Value | undefined;
  choices: [value: NoInfer<Value>, label: string][];
  onSelect: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={props.label}>
      <h2>{props.label}</h2>
      <div className="segments">
        {props.choices.map(([value, label]) => (
          <button
            key={label}
            aria-pressed={value === props.value}
            onClick={() => props.onSelect(value)}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
