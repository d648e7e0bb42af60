import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import identity from 'lodash/identity';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormTypeAheadField } from '@/components/form/FormTypeAheadField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { idField } from '@/domain/api/fields';
import { pressControl } from '../support/renderApp';

const UNITS = ['Sales', 'Sales Operations', 'Support', 'Support', 'Legal'].map((title, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  title,
}));
const schema = z.object({ unitId: idField.nullish() });
const onSubmit = jest.fn();

function UnitForm() {
  const form = useSchemaForm(schema, { unitId: UNITS[1].id });
  const [query, setQuery] = useState('');
  return (
    <>
      <FormTypeAheadField
        control={form.control}
        name="unitId"
        label="Unit"
        knownItem={UNITS[1]}
        options={UNITS.filter(({ title }) => title.toLowerCase().startsWith(query.toLowerCase()))}
        describeOption={identity}
        onSearch={setQuery}
      />
      <Button label="Save" onPress={form.handleSubmit((values) => onSubmit(values))} />
      <Button label="Reset" onPress={() => form.reset()} />
    </>
  );
}

function typeIntoPicker(text: string) {
  render(<UnitForm />);
  const input = screen.getByLabelText('Unit');
  fireEvent.changeText(input, text);
  return input;
}

test('refuses text that was not chosen when Save is tapped without a blur', async () => {
  typeIntoPicker('leg');

  await pressControl('Save');

  expect(screen.getByText('Choose one from the list')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each([
  ['blur', 'leg', UNITS[4]],
  ['blur', ' SALES ', UNITS[0]],
  ['submitEditing', 'leg', UNITS[4]],
])('on %s before the search ends, "%s" becomes its only match', async (eventName, text, expectedUnit) => {
  const input = typeIntoPicker(text);

  fireEvent(input, eventName);
  await waitFor(() => expect(input).toHaveDisplayValue(expectedUnit.title));
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith({ unitId: expectedUnit.id });
});

test.each([
  ['Support', /Several match/],
  ['Finance', /Nothing matches/],
])('on blur, keeps "%s" and names the cause', async (text, expectedMessage) => {
  const input = typeIntoPicker(text);

  fireEvent(input, 'blur');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(input).toHaveDisplayValue(text);
});

test('submits null after the text is cleared', async () => {
  typeIntoPicker('Finance');

  await pressControl('Clear Unit');
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith({ unitId: null });
});

test('shows the default choice after a reset', async () => {
  const input = typeIntoPicker('Finance');

  await pressControl('Reset');

  expect(input).toHaveDisplayValue('Sales Operations');
});
