import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import {
  AccessibilityInfo,
  ActionSheetIOS,
  Keyboard,
  Platform,
  StatusBar,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';
import type { TouchableProps } from '@/components/Touchable';
import { LISTBOX_PROPS } from '@/constants/accessibility';
import { ModalCoverContext } from '@/context/ModalCoverContext';
import { useDeferredLibraries } from '@/hooks/useDeferredLibraries';
import { usePalette } from '@/hooks/usePalette';
import type { Choice, ChoiceValue } from '@/types/choice';
import { formatChoiceLabel } from '@/utils/choices';
import { SelectOption, type SelectItem } from './SelectOption';

const MIN_WIDTH = 240;
const MAX_HEIGHT = 340;
const WINDOW_MARGIN = 12;
const MODAL_DISMISSAL_MS = 100;
const HIDDEN_STYLE = { display: 'none' } as const;

export interface SelectionProps<Value extends ChoiceValue> {
  label: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

interface SelectPopupProps<Value extends ChoiceValue> extends SelectionProps<Value> {
  renderTrigger: (triggerProps: TouchableProps) => ReactElement;
}

/**
 * The dropdown library positions and presents the list. Its own trigger and rows accept no role or
 * key handler, so the trigger is collapsed behind `renderTrigger` and the rows are SelectOptions.
 */
export function SelectPopup<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  renderTrigger,
}: SelectPopupProps<Value>): ReactElement {
  const { Dropdown } = useDeferredLibraries();
  const palette = usePalette();
  const windowSize = useWindowDimensions();
  const listId = useId();
  const setIsModalCovered = useContext(ModalCoverContext);
  const anchorRef = useRef<View>(null);
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });

  useLayoutEffect(() => {
    if (!isOpen) return dropdownRef.current?.close();
    Keyboard.dismiss();
    anchorRef.current?.measureInWindow((x, y, width, height) => {
      setAnchor({ x, y, width, height });
      dropdownRef.current?.open();
    });
    // A resized window moves the anchor.
  }, [isOpen, windowSize.width, windowSize.height]);

  useEffect(() => {
    if (!isOpen) return undefined;
    setIsModalCovered?.(true);
    return () => setIsModalCovered?.(false);
  }, [isOpen, setIsModalCovered]);

  function openOnArrowKey(event: KeyboardEvent): void {
    if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
    event.preventDefault();
    setIsOpen(true);
  }

  const selectedIndex = options.findIndex((option) => option.value === value);
  const items = options.map((option, index): SelectItem => ({
    label: formatChoiceLabel(option),
    isSelected: index === selectedIndex,
    hasInitialFocus: index === Math.max(selectedIndex, 0),
    onDismiss: () => setIsOpen(false),
    onSelect: () => {
      setIsOpen(false);
      // iOS refuses a dialog that `onChange` opens while the list's modal is still presented.
      if (Platform.OS === 'ios') setTimeout(() => onChange(option.value), MODAL_DISMISSAL_MS);
      else onChange(option.value);
    },
  }));
  const width = Math.max(anchor.width, MIN_WIDTH);
  const spaceBelow = windowSize.height - anchor.y - anchor.height;

  // The library wraps its list in one accessible element, inside which VoiceOver reaches no option.
  async function openOptions(): Promise<void> {
    const usesVoiceOver = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    if (!usesVoiceOver) return setIsOpen(true);
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title: label,
        options: [...items.map((item) => item.label), 'Cancel'],
        cancelButtonIndex: items.length,
      },
      (index) => items[index]?.onSelect(),
    );
  }

  return (
    <View>
      <View ref={anchorRef} collapsable={false} className="absolute inset-0 web:invisible">
        <Dropdown
          ref={dropdownRef}
          data={items}
          labelField="label"
          valueField="isSelected"
          value={items[selectedIndex]}
          onChange={(item: SelectItem) => item.onSelect()}
          onBlur={() => setIsOpen(false)}
          mode="auto"
          inverted={false}
          // Browsers scroll the focused option into view on their own.
          autoScroll={Platform.OS !== 'web'}
          maxHeight={MAX_HEIGHT}
          dropdownPosition={spaceBelow >= Math.min(MAX_HEIGHT, anchor.y) ? 'bottom' : 'top'}
          style={{ flex: 1 }}
          placeholderStyle={HIDDEN_STYLE}
          selectedTextStyle={HIDDEN_STYLE}
          renderRightIcon={() => null}
          containerStyle={{
            width,
            left: Math.min(anchor.x, windowSize.width - width - WINDOW_MARGIN),
            // The library adds Android's status bar to a position that, edge to edge, already includes it.
            top: -(StatusBar.currentHeight ?? 0),
            marginVertical: 4,
            padding: 4,
            borderRadius: 16,
            borderWidth: 1,
            borderColor: palette.border,
            backgroundColor: palette.card,
            shadowRadius: 16,
            shadowOpacity: 0.12,
          }}
          flatListProps={{
            id: listId,
            ...LISTBOX_PROPS,
            accessibilityLabel: label,
            initialNumToRender: items.length,
            CellRendererComponent: SelectOption,
          }}
        />
      </View>
      {renderTrigger({
        role: 'combobox',
        'aria-label': label,
        'aria-expanded': isOpen,
        'aria-controls': isOpen ? listId : undefined,
        accessibilityValue: { text: items[selectedIndex]?.label },
        onPress: openOptions,
        onKeyDown: openOnArrowKey,
      })}
    </View>
  );
}
