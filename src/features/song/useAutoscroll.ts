import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState, type LayoutChangeEvent } from 'react-native';
import {
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SheetListRef } from '../../components/sheet/SheetList';

const PIXELS_PER_SECOND_PER_SPEED = 10;
/** A larger difference from the reported offset means that something else scrolled the list. */
const MAX_OFFSET_DRIFT = 24;

export interface Autoscroll {
  isRunning: boolean;
  start: () => void;
  stop: () => void;
  /** Handlers for the list that is scrolled. */
  scrollProps: {
    onLayout: (event: LayoutChangeEvent) => void;
    onContentSizeChange: (width: number, height: number) => void;
  };
}

/** Scrolls the list on the UI thread, without a React render per frame. */
export function useAutoscroll(
  listRef: AnimatedRef<SheetListRef>,
  speed: number,
): Autoscroll {
  const [isRunning, setIsRunning] = useState(false);
  const isFocused = useIsFocused();
  const reportedOffset = useScrollOffset(listRef);
  // Speed 1 is under one pixel a frame, so the fractions accumulate here.
  const offset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const stop = useCallback(() => setIsRunning(false), []);

  const scrollOneFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const isDisplaced =
        timeSincePreviousFrame === null ||
        Math.abs(reportedOffset.get() - offset.get()) > MAX_OFFSET_DRIFT;
      const elapsedSeconds = (timeSincePreviousFrame ?? 0) / 1000;
      const maxOffset = Math.max(0, contentHeight.get() - viewportHeight.get());
      const nextOffset = Math.min(
        maxOffset,
        (isDisplaced ? reportedOffset.get() : offset.get()) +
          PIXELS_PER_SECOND_PER_SPEED * speed * elapsedSeconds,
      );
      offset.set(nextOffset);
      reportedOffset.set(nextOffset);
      scrollTo(listRef, 0, nextOffset, false);
      if (nextOffset >= maxOffset) {
        scheduleOnRN(stop);
      }
    },
    [
      contentHeight,
      listRef,
      offset,
      reportedOffset,
      speed,
      stop,
      viewportHeight,
    ],
  );
  const frameCallback = useFrameCallback(scrollOneFrame, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);

  useEffect(() => {
    if (!isFocused) {
      stop();
    }
  }, [isFocused, stop]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', stop);
    return () => subscription.remove();
  }, [stop]);

  return {
    isRunning,
    start: () => setIsRunning(true),
    stop,
    scrollProps: {
      onLayout: event => viewportHeight.set(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => contentHeight.set(height),
    },
  };
}
