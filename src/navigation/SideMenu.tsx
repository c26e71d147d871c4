import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, spacing } from '../constants/theme';
import { SideMenuContext } from '../hooks/useSideMenu';
import { createThemedStyles } from '../hooks/useTheme';
import type { RouteName } from '../types/navigation';
import { SideMenuContent } from './SideMenuContent';

const WIDTH_RATIO = 0.75;
const MAX_WIDTH = 340;
const SWIPE_THRESHOLD = 12;
// How far ahead a released swipe is projected to decide where the menu settles.
const PROJECTION_SECONDS = 0.15;

interface SideMenuProps {
  activeRoute: string | undefined;
  /** Whether a swipe from the screen's edge opens the menu. Deeper screens swipe back instead. */
  isEdgeSwipeEnabled: boolean;
  onSelectRoute(route: RouteName): void;
  children: ReactNode;
}

export function SideMenu({
  activeRoute,
  isEdgeSwipeEnabled,
  onSelectRoute,
  children,
}: SideMenuProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(Math.round(useWindowDimensions().width * WIDTH_RATIO), MAX_WIDTH);
  const [isOpen, setIsOpen] = useState(false);
  /** From 0, closed, to 1, open. */
  const progress = useSharedValue(0);
  const controls = useMemo(() => ({ openMenu: () => setIsOpen(true) }), []);

  useEffect(() => {
    const duration = isOpen ? motion.openDurationMs : motion.closeDurationMs;
    progress.set(withTiming(isOpen ? 1 : 0, { duration }));
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, progress]);

  const swipe = usePanGesture({
    enabled: isOpen || isEdgeSwipeEnabled,
    hitSlop: isOpen ? 0 : { left: 0, width: spacing.gutter },
    activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    failOffsetY: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    onUpdate: ({ changeX }) => {
      'worklet';
      progress.set(clamp(progress.get() + changeX / width, 0, 1));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const shouldOpen = progress.get() + (velocityX * PROJECTION_SECONDS) / width > 0.5;
      progress.set(withTiming(shouldOpen ? 1 : 0, { duration: motion.closeDurationMs }));
      scheduleOnRN(setIsOpen, shouldOpen);
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));

  const selectRoute = (route: RouteName): void => {
    setIsOpen(false);
    onSelectRoute(route);
  };

  return (
    <SideMenuContext value={controls}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View style={styles.container}>
          {/* A collapsable view is flattened unless hidden, which would reattach the native stack. */}
          <View collapsable={false} aria-hidden={isOpen} style={styles.container}>
            {children}
          </View>
          <View
            collapsable={false}
            aria-hidden={!isOpen}
            onAccessibilityEscape={() => setIsOpen(false)}
            style={[StyleSheet.absoluteFill, !isOpen && styles.closed]}
          >
            <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
              {isOpen && (
                <Pressable
                  role="button"
                  aria-label="Close menu"
                  onPress={() => setIsOpen(false)}
                  style={styles.container}
                />
              )}
            </Animated.View>
            <Animated.View style={[styles.container, { width }, panelStyle]}>
              <SideMenuContent
                isOpen={isOpen}
                activeRoute={activeRoute}
                onSelectRoute={selectRoute}
              />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </SideMenuContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  closed: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
}));
