import { createContext, type ReactNode, use, useEffect, useRef, useState } from "react";
import { PanResponder, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

export type Step = 1 | -1;

const SWIPE = { startsAfter: 12, distance: 60, pointsPerMs: 0.3 };
const SLIDE = { points: 80, duration: 140 };
const DRAG_AT_END = 0.25;

const SetSwipePaused = createContext<(isPaused: boolean) => void>(() => {});

/** For content that needs sideways drags for itself, as a zoomed page does. */
export function useSwipePause(isPaused: boolean): void {
  const setPaused = use(SetSwipePaused);
  useEffect(() => {
    setPaused(isPaused);
    return () => setPaused(false);
  }, [setPaused, isPaused]);
}

interface SwiperProps {
  canStep(step: Step): boolean;
  onStep(step: Step): void;
  children: ReactNode;
}

const stepOf = (distance: number): Step => (distance < 0 ? 1 : -1);

/** Steps on a sideways swipe. It holds one ticket at a time, so memory does not grow with the deck. */
export function Swiper({ children, ...steps }: SwiperProps) {
  const [isPaused, setPaused] = useState(false);
  const latest = useRef({ ...steps, isPaused });
  useEffect(() => {
    latest.current = { ...steps, isPaused };
  });
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const [{ panHandlers }] = useState(() => {
    const settle = () => withTiming(0, { duration: SLIDE.duration });
    // A drag's own `dx` leaves out all that came before it was recognised, which on a busy phone is most of it.
    let startX = 0;
    return PanResponder.create({
      onStartShouldSetPanResponderCapture({ nativeEvent }) {
        startX = nativeEvent.pageX;
        return false;
      },
      onMoveShouldSetPanResponderCapture: (_, { dx, dy, numberActiveTouches }) =>
        !latest.current.isPaused &&
        numberActiveTouches === 1 &&
        Math.abs(dx) > Math.max(SWIPE.startsAfter, Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_, { moveX }) {
        const distance = moveX - startX;
        shift.set(distance * (latest.current.canStep(stepOf(distance)) ? 1 : DRAG_AT_END));
      },
      onPanResponderTerminate: () => shift.set(settle()),
      onPanResponderRelease(_, { moveX, vx }) {
        const distance = moveX - startX;
        const step = stepOf(distance);
        const isSwipe = Math.abs(distance) > SWIPE.distance || -step * vx > SWIPE.pointsPerMs;
        if (!isSwipe || !latest.current.canStep(step)) return shift.set(settle());
        latest.current.onStep(step);
        shift.set(withSequence(withTiming(step * SLIDE.points, { duration: 0 }), settle()));
      },
    });
  });
  return (
    <View style={styles.window} {...panHandlers}>
      <Animated.View style={[styles.slide, shifted]}>
        <SetSwipePaused value={setPaused}>{children}</SetSwipePaused>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: "hidden" }, slide: { flex: 1 } });
