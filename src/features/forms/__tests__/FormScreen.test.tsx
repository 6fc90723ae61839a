import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import {
  createAmountSchema,
  createRequiredTextSchema,
  FormAmountField,
  FormScreen,
  FormTextField,
  useZodForm,
} from '..';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ApiError } from '../../../core/errors';

const schema = z.object({
  name: createRequiredTextSchema('Enter a name'),
  price: createAmountSchema(),
});

function ProductForm({ onSubmit = jest.fn(), ...screenProps }) {
  const form = useZodForm(schema, { name: 'Balayage', price: '180.00' });
  return (
    <FormScreen form={form} submitLabel="Save" onSubmit={onSubmit} {...screenProps}>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormAmountField control={form.control} name="price" label="Price" />
    </FormScreen>
  );
}

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function createFailingSubmit(status: number, code: string, fields?: Record<string, string>) {
  return jest.fn().mockRejectedValue(new ApiError(status, { code, message: code, fields }));
}

describe('submitting', () => {
  test('passes the parsed values to onSubmit', async () => {
    const onSubmit = jest.fn();
    renderScreen(<ProductForm onSubmit={onSubmit} />);

    await enterText('Price', '12,5');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({ name: 'Balayage', price: '12.50' });
  });

  test('shows a validation error instead of submitting', async () => {
    const onSubmit = jest.fn();
    renderScreen(<ProductForm onSubmit={onSubmit} />);

    await enterText('Name', ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /Enter a name/ })).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('submits once for two presses in the same tick', async () => {
    const onSubmit = jest.fn(() => new Promise(() => {}));
    renderScreen(<ProductForm onSubmit={onSubmit} />);
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('disables the submit button while offline', () => {
    renderScreen(<ProductForm />, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('goes back without the discard prompt after saving edits', async () => {
    const { hasGoneBack } = renderScreen(<ProductForm />);

    await enterText('Name', 'Gloss');
    await pressButton('Save');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });
});

describe('server errors', () => {
  test('keeps the input after a failure', async () => {
    renderScreen(<ProductForm onSubmit={createFailingSubmit(500, 'internal')} />);

    await enterText('Name', 'Gloss');
    await pressButton('Save');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gloss');
  });

  test('shows a field message at its field', async () => {
    renderScreen(
      <ProductForm onSubmit={createFailingSubmit(422, 'invalid', { price: 'Too high' })} />,
    );

    await pressButton('Save');

    expect(screen.getByText('Too high')).toBeOnTheScreen();
  });

  test('adds the message of an unknown field to the form error', async () => {
    renderScreen(
      <ProductForm
        onSubmit={createFailingSubmit(422, 'invalid', { payments: 'Payments miss the total' })}
      />,
    );

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t right.*Payments miss the total/s);
  });

  test('clears an error mapped by errorFields when that field changes', async () => {
    renderScreen(
      <ProductForm
        onSubmit={createFailingSubmit(409, 'name_taken')}
        errorMessages={{ name_taken: 'That name is taken' }}
        errorFields={{ name_taken: 'name' }}
      />,
    );
    await pressButton('Save');
    expect(screen.getByText('That name is taken')).toBeOnTheScreen();

    await enterText('Name', 'Gloss');

    expect(screen.queryByText('That name is taken')).toBeNull();
  });
});

describe('leaving', () => {
  test('goes back at once without edits', async () => {
    const { hasGoneBack } = renderScreen(<ProductForm />);

    await pressButton('Back');

    expect(hasGoneBack()).toBe(true);
  });

  test('stays after Keep editing', async () => {
    const { hasGoneBack } = renderScreen(<ProductForm />);
    await enterText('Name', 'Gloss');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(hasGoneBack()).toBe(false);
  });

  test('goes back after Discard', async () => {
    const { hasGoneBack } = renderScreen(<ProductForm />);
    await enterText('Name', 'Gloss');

    await pressButton('Back');
    await pressButton('Discard');

    expect(hasGoneBack()).toBe(true);
  });

  test('asks again for edits made after a save that stayed on the screen', async () => {
    renderScreen(<ProductForm onSuccess={jest.fn()} />);
    await enterText('Name', 'Gloss');
    await pressButton('Save');

    await enterText('Name', 'Balayage');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
