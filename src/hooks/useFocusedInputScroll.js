import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '../constants/theme';

/**
 * Returns the props for a ScrollView that shrinks above the keyboard. Once the keyboard is shown, it scrolls
 * its focused input into view, which iOS does only at the moment of focus.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    function scrollToInput(left, top, width, height) {
      // The margin leaves room for the input's error message.
      const minOffset = top + height + spacing.xxxl - viewportHeightRef.current;
      if (minOffset > 0) scrollViewRef.current?.scrollTo({ y: minOffset });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollViewRef.current?.getInnerViewRef();
      // `measureLayout` does not call back for an input outside `contentView`.
      if (contentView) TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  function saveViewportHeight(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return { ref: scrollViewRef, onLayout: saveViewportHeight };
}
