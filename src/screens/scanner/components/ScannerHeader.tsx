import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { TorchButton } from '../../../components/scanner/TorchButton';
import { lightTheme, sizes, spacing } from '../../../constants/theme';
import type { ScannerCamera } from '../../../hooks/useScannerCamera';
import type { ScanMode } from '../useScanner';

const MODE_OPTIONS = [
  { value: 'single', label: 'One book' },
  { value: 'batch', label: 'Whole shelf' },
] as const;

interface ScannerHeaderProps {
  camera: ScannerCamera;
  mode: ScanMode;
  onChangeMode(mode: ScanMode): void;
  isTyping: boolean;
  onToggleTyping(): void;
}

export function ScannerHeader({
  camera,
  mode,
  onChangeMode,
  isTyping,
  onToggleTyping,
}: ScannerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isOverPicture = camera.status === 'granted' && !isTyping;
  return (
    <View style={[styles.header, isOverPicture && styles.shade, { paddingTop: top }]}>
      <View style={styles.bar}>
        <IconButton icon="close" label="Close scanner" onPress={() => navigation.goBack()} />
        <AppText variant="section" role="heading" style={styles.title}>
          Scan
        </AppText>
        {camera.status === 'granted' && (
          <IconButton
            icon={isTyping ? 'camera-outline' : 'keypad-outline'}
            label={isTyping ? 'Use the camera' : 'Type a code'}
            onPress={onToggleTyping}
          />
        )}
        {!isTyping && <TorchButton camera={camera} />}
      </View>
      <View style={styles.modes}>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={onChangeMode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  shade: { backgroundColor: lightTheme.colors.backdrop },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
  modes: { width: 270, alignSelf: 'center' },
});
