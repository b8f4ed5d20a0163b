import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { calculateWeekOffset, DAYS_PER_WEEK, listWeekDates, shiftDate } from '../../lib/domain/calendar';
import { useTourDates } from '../../lib/hooks/tours/useTourDates';
import { useCalendarSettings } from '../../lib/hooks/ui/useCalendarSettings';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { useWindowSize } from '../../lib/hooks/ui/useWindowSize';
import { MOTION_DURATION_MS } from '../../lib/theme';
import { WeekRow } from './WeekRow';

const SWIPE_ACTIVATION_DISTANCE = 12;
const PAGE_THRESHOLD_DISTANCE = 60;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const TIMING_CONFIG = { duration: MOTION_DURATION_MS };
const WEEK_STEPS = [-1, 0, 1];

/** The week of `selectedDate`. A swipe selects the same weekday of the previous or next week. */
export function WeekStrip({ selectedDate, today, isOnHero = true, disabled = false, onSelect }) {
  const { width } = useWindowSize();
  const contentInset = useContentInset();
  const { weekStartsOn } = useCalendarSettings();
  const tourDates = useTourDates(selectedDate);
  // Each week has a fixed offset from this date, so paging never has to reset the scroll position.
  const [originDate] = useState(selectedDate);
  const weekOffset = calculateWeekOffset(selectedDate, originDate, weekStartsOn);
  const scrollOffset = useSharedValue(0);
  // The adjacent weeks are off screen, so they render after the first frame.
  const weekSteps = useDeferredValue(WEEK_STEPS, [0]);

  useEffect(() => {
    scrollOffset.set(withTiming(weekOffset, TIMING_CONFIG));
  }, [scrollOffset, weekOffset]);

  function selectAdjacentWeek(weekStep) {
    onSelect(shiftDate(selectedDate, weekStep * DAYS_PER_WEEK));
  }

  const swipeGesture = Gesture.Pan()
    .enabled(!disabled)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => scrollOffset.set(weekOffset - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const weekStep = Math.abs(distance) > PAGE_THRESHOLD_DISTANCE ? -Math.sign(distance) : 0;
      scrollOffset.set(withTiming(weekOffset + weekStep, TIMING_CONFIG));
      if (weekStep !== 0) scheduleOnRN(selectAdjacentWeek, weekStep);
    });

  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() * width }] }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        role="radiogroup"
        aria-label="Week"
        style={[styles.viewport, { marginHorizontal: -contentInset }]}
      >
        {weekSteps.map((weekStep) => (
          <Animated.View
            key={weekOffset + weekStep}
            aria-hidden={weekStep !== 0}
            style={[
              styles.week,
              weekStep !== 0 && styles.adjacentWeek,
              { left: (weekOffset + weekStep) * width, paddingHorizontal: contentInset },
              scrollStyle,
            ]}
          >
            <WeekRow
              dates={listWeekDates(shiftDate(selectedDate, weekStep * DAYS_PER_WEEK), weekStartsOn)}
              selectedDate={selectedDate}
              today={today}
              tourDates={tourDates}
              hasWeekday
              isOnHero={isOnHero}
              disabled={disabled || weekStep !== 0}
              onSelect={onSelect}
            />
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  week: { width: '100%' },
  adjacentWeek: { position: 'absolute', top: 0 },
});
