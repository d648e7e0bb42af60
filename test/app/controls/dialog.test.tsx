import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialog/Dialog';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/input/TextField';

jest.useFakeTimers({ advanceTimers: true });

function NoteField() {
  const [text, setText] = useState('');
  return <TextField label="Note" value={text} onChangeText={setText} />;
}

function renderEditor({ hasUnsavedChanges = true } = {}) {
  const onClose = jest.fn();
  const footer = (
    <FormFooter>
      <Button label="Save" />
    </FormFooter>
  );
  const createEditor = (visible: boolean) => (
    <Dialog
      visible={visible}
      title="Add Note"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={footer}
    >
      <NoteField />
    </Dialog>
  );
  render(createEditor(true));
  return { onClose, setVisible: (visible: boolean) => screen.rerender(createEditor(visible)) };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('closes at once without unsaved changes', () => {
  const { onClose } = renderEditor({ hasUnsavedChanges: false });

  pressButton('Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Close', () => pressButton('Close')],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('%s asks before discarding unsaved changes', (_name, requestClose) => {
  const { onClose } = renderEditor();

  requestClose();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('asks inside the same native modal', () => {
  renderEditor();

  pressButton('Cancel');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('Keep editing returns to the typed text', () => {
  renderEditor();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ask about the launch');

  pressButton('Cancel');
  pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ask about the launch');
});

test('Discard closes the dialog', () => {
  const { onClose } = renderEditor();

  pressButton('Cancel');
  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('reopens on its content after a discard', () => {
  const { setVisible } = renderEditor();
  pressButton('Cancel');
  pressButton('Discard');

  setVisible(false);
  setVisible(true);

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

test('only iOS hides the content for the app switcher', () => {
  renderEditor();
  const isTransparent = ({ props }) => props.style?.opacity === 0 && props.className?.includes('bg-card');
  act(() => focusManager.setFocused(false));
  const isHidden = screen.root.findAll(isTransparent).length > 0;
  act(() => focusManager.setFocused(undefined));
  expect(isHidden).toBe(Platform.OS === 'ios');
});

describe('when the header and footer leave no room for a field', () => {
  function shrinkViewport() {
    const layout = { x: 0, y: 0, width: 390, height: 40 };
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout } });
  }

  test('the footer scrolls with the content', () => {
    renderEditor();
    shrinkViewport();
    expect(
      within(screen.UNSAFE_getByType(ScrollView)).getByRole('button', { name: 'Save' }),
    ).toBeOnTheScreen();
  });

  test('typed text is kept', () => {
    renderEditor();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Half written');
    shrinkViewport();
    expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
  });
});
