import { useState, type FormEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../../src/core/platform';

/** A React Native `Modal`, so that it stacks above an open sheet and takes over its focus trap. */
export function PreviewDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);

  function confirmSelection(event: FormEvent) {
    event.preventDefault();
    onConfirm(selection);
  }

  return (
    <Modal transparent aria-label={`Choose a ${mode}`} onRequestClose={onCancel}>
      <div className="stand-in-backdrop">
        <form className="stand-in-picker" onSubmit={confirmSelection}>
          <h2>{label}</h2>
          <input
            required
            type={mode}
            aria-label={`${label} picker`}
            value={selection}
            min={minimumDate}
            max={maximumDate}
            onChange={event => setSelection(event.target.value)}
          />
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </form>
      </div>
    </Modal>
  );
}
