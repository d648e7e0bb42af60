import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';

/**
 * Like `useIsFocused`, but also usable outside a screen, where it is always true. A change renders as a
 * transition, so that the next screen appears without waiting for both screens to render again.
 */
export function useIsScreenVisible(): boolean {
  const navigation = useContext(NavigationContext);
  const isVisible = navigation?.isFocused() ?? true;
  const [, setNotifiedVisibility] = useState(isVisible);
  useEffect(() => {
    if (!navigation) return undefined;
    const handleChange = (): void => startTransition(() => setNotifiedVisibility(navigation.isFocused()));
    const removeFocusListener = navigation.addListener('focus', handleChange);
    const removeBlurListener = navigation.addListener('blur', handleChange);
    // The focus may have changed between the render and this effect.
    handleChange();
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);
  return isVisible;
}
