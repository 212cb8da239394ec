import { Children, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeProvider';
import { getIndexAfterSwipe } from './geometry';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MAX_OVERSCROLL_PAGES = 0.15;

/**
 * Shows the child at `index` and swipes to its neighbours. It uses transforms, because the offsets
 * of a horizontal ScrollView differ between iOS and Android in a right-to-left layout.
 */
export function Pager({ index, pageWidth, isSwipeEnabled, onIndexChange, children }) {
  const pageCount = Children.count(children);
  const pageOffset = useTheme().isRightToLeft ? -pageWidth : pageWidth;
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index));
  }, [index, position]);

  const swipe = Gesture.Pan()
    .withTestId('pager-swipe')
    .enabled(isSwipeEnabled && pageCount > 1)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      const maxPosition = pageCount - 1 + MAX_OVERSCROLL_PAGES;
      position.set(
        clamp(position.get() - changeX / pageOffset, -MAX_OVERSCROLL_PAGES, maxPosition),
      );
    })
    .onEnd((event, isCompleted) => {
      const layout = { index, pageCount, pageOffset };
      const nextIndex = isCompleted ? getIndexAfterSwipe(event, layout) : index;
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.pager}>
        {Children.map(children, (child, pageIndex) => (
          <PagerPage
            pageIndex={pageIndex}
            pageOffset={pageOffset}
            position={position}
            isCurrent={pageIndex === index}
          >
            {child}
          </PagerPage>
        ))}
      </View>
    </GestureDetector>
  );
}

function PagerPage({ pageIndex, pageOffset, position, isCurrent, children }) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageOffset }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
