import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../constants/theme';

// In points and points per second.
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Returns the animated styles of a sheet and the drag gesture that calls `onClose`. */
export function useSheetMotion(isOpen, onClose) {
  const { height: windowHeight } = useWindowDimensions();
  const translateY = useSharedValue(windowHeight);

  useEffect(() => {
    translateY.set(withSpring(isOpen ? 0 : windowHeight, motion.sheetSpring));
  }, [isOpen, translateY, windowHeight]);

  function finishDrag(shouldClose) {
    // The panel always springs back, because a discard prompt may keep it open after `onClose`.
    translateY.set(withSpring(0, motion.sheetSpring));
    if (shouldClose) onClose();
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => translateY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      scheduleOnRN(finishDrag, event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY);
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - translateY.get() / windowHeight }));

  return { dragGesture, panelStyle, scrimStyle };
}
