import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '../../../components/adjustableProps';
import { radius, size } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { playSelectionHaptic } from '../../../services/haptics';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 8;
const STEP_COUNT = 100;
const STEPS_PER_SWIPE = 5;

/**
 * Chooses a `value` from 0 to `max` in 100 steps. It calls `onDrag(value)` for each step of a drag, and
 * `onChange(value)` on a release or a tap. `label` and `valueText` are for screen readers.
 */
export default function Slider({ label, value, valueText, max, onDrag, onChange }) {
  const { colors, shadows } = useTheme();
  const trackWidth = useSharedValue(0);
  // The thumb follows this index on the UI thread during a drag, and `value` otherwise.
  const draggedIndex = useSharedValue(null);
  const valueIndex = (value / max) * STEP_COUNT;

  function getStepValue(stepIndex) {
    return Math.round((clamp(stepIndex, 0, STEP_COUNT) * max) / STEP_COUNT);
  }

  function dragToStep(stepIndex) {
    playSelectionHaptic();
    onDrag(getStepValue(stepIndex));
  }

  function commitStep(stepIndex) {
    playSelectionHaptic();
    onChange(getStepValue(stepIndex));
  }

  function getStepIndex({ x }) {
    'worklet';
    return Math.round(clamp((x - THUMB_SIZE / 2) / trackWidth.get(), 0, 1) * STEP_COUNT);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('slider-drag')
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate((event) => {
      const stepIndex = getStepIndex(event);
      if (stepIndex === draggedIndex.get()) return;
      draggedIndex.set(stepIndex);
      scheduleOnRN(dragToStep, stepIndex);
    })
    .onEnd(() => scheduleOnRN(commitStep, draggedIndex.get() ?? valueIndex))
    .onFinalize(() => draggedIndex.set(null));
  const tapGesture = Gesture.Tap().onStart((event) => scheduleOnRN(commitStep, getStepIndex(event)));

  const fillStyle = useAnimatedStyle(() => ({
    width: `${((draggedIndex.get() ?? valueIndex) * 100) / STEP_COUNT}%`,
  }));
  const adjustableProps = getAdjustableProps({
    label,
    value: Math.round(valueIndex),
    max: STEP_COUNT,
    valueText,
    onAdjust: (direction) => commitStep(Math.round(valueIndex) + direction * STEPS_PER_SWIPE),
  });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        onLayout={(event) => trackWidth.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.touchTarget}
        {...adjustableProps}
      >
        <View style={[styles.track, { backgroundColor: colors.progressTrack }]}>
          <Animated.View style={[styles.selectedRange, fillStyle]}>
            <View style={[styles.fill, { backgroundColor: colors.primary }]} />
            <View
              style={[
                styles.thumb,
                { backgroundColor: colors.onHero, borderColor: colors.primary },
                shadows.primary,
              ]}
            />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: size.minTouchTarget, justifyContent: 'center' },
  // The padding keeps the thumb within the track at both ends.
  track: { paddingHorizontal: THUMB_SIZE / 2, borderRadius: radius.full },
  selectedRange: { height: TRACK_HEIGHT },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -THUMB_SIZE / 2,
    right: 0,
    borderRadius: radius.full,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: radius.full,
  },
});
