import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';
import { Select } from '@/components/input/Select';
import { DeferredLibrariesContext } from '@/context/DeferredLibrariesContext';
import * as deferredLibraries from '@/lib/deferredLibraries';

jest.useFakeTimers({ advanceTimers: true });

const OPTIONS = [
  { value: 'vacation', label: 'Vacation' },
  { value: 'sick', label: 'Sick leave' },
];

test('with a screen reader, only iOS chooses from an action sheet', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) => onSelect(options.indexOf('Sick leave')));
  const onChange = jest.fn();
  render(
    <DeferredLibrariesContext value={deferredLibraries}>
      <Select label="Type" options={OPTIONS} value="vacation" onChange={onChange} />
    </DeferredLibrariesContext>,
  );
  await act(async () => fireEvent.press(screen.getByRole('combobox')));
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['sick']] : []);
});
