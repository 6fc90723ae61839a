import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import {
  FormDateField,
  FormSegmentedField,
  FormSelectField,
  FormSheet,
  FormSwitchRow,
  FormTimeField,
  useZodForm,
} from '..';
import { renderScreen } from '../../../../dev/testing/renderScreen';

const schema = z
  .object({
    userId: z.string(),
    type: z.enum(['fullDay', 'hours']),
    date: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    isPaid: z.boolean(),
  })
  .refine(values => values.endTime > values.startTime, {
    path: ['endTime'],
    message: 'End time must be after start time',
  });

function RequestSheet({ onSubmit, onClose }) {
  const form = useZodForm(schema, {
    userId: 'maya',
    type: 'fullDay',
    date: '',
    startTime: '09:00',
    endTime: '17:00',
    isPaid: false,
  });
  const { control } = form;
  return (
    <FormSheet form={form} title="Request" submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
      <FormSelectField
        control={control}
        name="userId"
        label="Employee"
        options={[
          { value: 'maya', label: 'Maya' },
          { value: 'luis', label: 'Luis' },
        ]}
      />
      <FormSegmentedField
        control={control}
        name="type"
        label="Type"
        options={[
          { value: 'fullDay', label: 'Full day' },
          { value: 'hours', label: 'Some hours' },
        ]}
      />
      <FormDateField control={control} name="date" label="Date" minimumDate="2027-01-11" />
      <FormTimeField control={control} name="startTime" label="From" deps={['endTime']} />
      <FormTimeField control={control} name="endTime" label="Until" />
      <FormSwitchRow control={control} name="isPaid" title="Paid" />
    </FormSheet>
  );
}

function renderSheet() {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  renderScreen(<RequestSheet {...handlers} />);
  return handlers;
}

async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function pickValue(label: string, value: string) {
  await pressControl('button', new RegExp(`^${label}, `));
  await act(async () => fireEvent.changeText(screen.getByLabelText(`${label} picker`), value));
}

test('submits the value of each kind of field', async () => {
  const { onSubmit } = renderSheet();

  await pressControl('button', 'Employee, Maya');
  await pressControl('radio', 'Luis');
  await pressControl('radio', 'Some hours');
  await pickValue('Date', '2027-01-14');
  await pickValue('From', '14:00');
  await pressControl('switch', 'Paid');
  await pressControl('button', 'Save');

  expect(onSubmit).toHaveBeenCalledWith({
    userId: 'luis',
    type: 'hours',
    date: '2027-01-14',
    startTime: '14:00',
    endTime: '17:00',
    isPaid: true,
  });
});

test('shows a picked date in words', async () => {
  renderSheet();

  await pickValue('Date', '2027-01-14');

  expect(screen.getByText('Thursday, January 14')).toBeOnTheScreen();
});

test('clears the error of a field in deps when it becomes valid', async () => {
  renderSheet();
  await pickValue('From', '18:00');
  await pressControl('button', 'Save');
  expect(screen.getByText('End time must be after start time')).toBeOnTheScreen();

  await pickValue('From', '10:00');

  expect(screen.queryByText('End time must be after start time')).toBeNull();
});

test('closes after saving', async () => {
  const { onClose } = renderSheet();

  await pressControl('button', 'Save');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes at once without edits', async () => {
  const { onClose } = renderSheet();

  await pressControl('button', 'Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes an edited form only after Discard', async () => {
  const { onClose } = renderSheet();
  await pressControl('switch', 'Paid');
  await pressControl('button', 'Close');
  expect(onClose).not.toHaveBeenCalled();

  await pressControl('button', 'Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});
