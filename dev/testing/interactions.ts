import { act, fireEvent, screen } from '@testing-library/react-native';

const TIME_STEP_MS = 100;

/** Waits for the button, presses it, and flushes the promises that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** `valuesByLabel` maps the label of each text field to the text to enter. */
export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
}

/** Opens the date or time field whose label starts with `label`, and confirms `value`. */
export function pickValue(label: string, value: string): void {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
  fireEvent.changeText(screen.getByLabelText(`${label} picker`), value);
}

/** Runs the timers and promises of the next `durationMs`, rendering between steps as a phone does. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}
