import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkTheme, radii, spacing } from '../../constants/theme';
import { createFrameFilter } from '../../domain/scanning/frameFilter';
import type { ScannerCamera } from '../../hooks/useScannerCamera';
import { usePlatform } from '../../hooks/useServices';
import { AppText } from '../common/AppText';

const FRAME_CORNERS_PATH =
  'M2 34V18A16 16 0 0 1 18 2h16M246 2h16a16 16 0 0 1 16 16v16M278 136v16a16 16 0 0 1-16 16h-16M34 168H18a16 16 0 0 1-16-16v-16';

interface CameraPictureProps {
  camera: ScannerCamera;
  isActive: boolean;
  onScan(value: string): void;
}

/** Fills its parent with the camera's picture, and reports each code once per appearance. */
export function CameraPicture({ camera, isActive, onScan }: CameraPictureProps): ReactElement {
  const { CodeScanner } = usePlatform().camera;
  const isScan = useRef(createFrameFilter());
  useEffect(() => {
    isScan.current = createFrameFilter();
  }, [isActive]);

  const handleFrame = (value: string): void => {
    if (isActive && isScan.current(value, Date.now())) {
      onScan(value);
    }
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <CodeScanner
        isActive={isActive}
        isTorchOn={isActive && camera.isTorchOn}
        onCodeDetected={handleFrame}
        onReady={camera.reportReady}
        onUnavailable={camera.reportUnavailable}
      />
    </View>
  );
}

interface ViewfinderProps {
  hint: string;
  /** Takes the place of the hint, as a message about the last scan does. */
  children?: ReactNode;
}

/** The frame to aim with, drawn over the camera's picture. */
export function Viewfinder({ hint, children }: ViewfinderProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 280 170">
          <Path
            d={FRAME_CORNERS_PATH}
            stroke={darkTheme.colors.primary}
            strokeWidth={4}
            fill="none"
          />
        </Svg>
      </View>
      {children || (
        <View style={styles.hint}>
          <AppText variant="smallStrong" color="onAccent" isCentered>
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', height: 170, flexShrink: 1, pointerEvents: 'none' },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: darkTheme.colors.backdrop,
  },
});
