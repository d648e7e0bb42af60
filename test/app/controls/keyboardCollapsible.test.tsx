import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { KeyboardCollapsible } from '@/components/layout/KeyboardCollapsible';

test.each([
  ['collapses on a tablet in landscape', 820, 400, false],
  ['stays on a tablet in portrait', 1180, 340, true],
  ['stays beside the bar of a hardware keyboard', 820, 70, true],
  ['stays in a short window without a keyboard', 390, 0, true],
])('a header %s', (_name, windowHeight, keyboardHeight, expected) => {
  Dimensions.set({ window: { width: 1000, height: windowHeight, scale: 2, fontScale: 1 } });
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ isVisible: keyboardHeight > 0, height: keyboardHeight }));
  render(
    <KeyboardCollapsible>
      <Text>Workers</Text>
    </KeyboardCollapsible>,
  );
  expect(screen.queryByText('Workers') !== null).toBe(expected);
});
