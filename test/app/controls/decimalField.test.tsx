import { render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { createDecimalField } from '@/domain/api/fields';
import { fillField, pressControl } from '../support/renderApp';

const schema = z.object({ hours: createDecimalField(0.5, 12) });
const onSubmit = jest.fn();

function HoursForm() {
  const form = useSchemaForm(schema, { hours: 8 });
  return (
    <>
      <FormDecimalField control={form.control} name="hours" label="Hours" suffix="h" />
      <Button label="Save" onPress={form.handleSubmit((values) => onSubmit(values))} />
      <Button label="Reset" onPress={() => form.reset()} />
    </>
  );
}

async function submitHours(text: string) {
  render(<HoursForm />);
  await fillField('Hours', text);
  await pressControl('Save');
}

test.each(['7,5', '7.5h', ' 7,5 H '])('submits "%s" as a number', async (text) => {
  await submitHours(text);

  expect(onSubmit).toHaveBeenCalledWith({ hours: 7.5 });
});

test('keeps the text as it was typed', async () => {
  await submitHours('7,50');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('7,50');
});

test.each([
  ['1.000', /could mark thousands or decimals/],
  ['13', 'Enter a number from 0.5 to 12'],
])('refuses %s and names the cause', async (text, expectedMessage) => {
  await submitHours(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('shows the default value after a reset', async () => {
  await submitHours('7,5');

  await pressControl('Reset');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('8');
});
