import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Card } from '../../components/common/Card';
import { FOOTER_HEIGHT } from '../../components/layout/Footer';
import { CameraAccessMessage } from '../../components/scanner/CameraAccessMessage';
import { CameraPicture, Viewfinder } from '../../components/scanner/Viewfinder';
import { darkTheme, spacing } from '../../constants/theme';
import { useScannerCamera } from '../../hooks/useScannerCamera';
import { ThemeContext } from '../../hooks/useTheme';
import { BatchScanPanel } from './components/BatchScanPanel';
import { ManualCodeForm } from './components/ManualCodeForm';
import { ScannerHeader } from './components/ScannerHeader';
import { ScanProblemCard } from './components/ScanProblemCard';
import { TagChoiceSheet } from './components/TagChoiceSheet';
import { useScanner, type ScanMode } from './useScanner';

const HINTS: Record<ScanMode, string> = {
  single: 'Point at a barcode or a tag.',
  batch: 'Each scan adds a book.',
};

export function ScannerScreen(): ReactElement {
  const isFocused = useIsFocused();
  const camera = useScannerCamera();
  const scanner = useScanner();
  const [isTyping, setIsTyping] = useState(false);
  const { status } = camera;
  const isBlocked = status !== 'granted' && status !== 'checking';
  const isCameraShown = status === 'granted' && !isTyping;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {/* The picture ends at the panel, so that its centre, where the camera focuses, is in view. */}
      <View style={styles.scanArea}>
        {isCameraShown && (
          <CameraPicture
            camera={camera}
            isActive={isFocused && scanner.ambiguousTags.length === 0}
            onScan={scanner.scanCode}
          />
        )}
        <ThemeContext value={darkTheme}>
          <ScannerHeader
            camera={camera}
            mode={scanner.mode}
            onChangeMode={scanner.setMode}
            isTyping={isTyping}
            onToggleTyping={() => setIsTyping(!isTyping)}
          />
          {isBlocked || isTyping ? (
            <KeyboardAwareScrollView
              bottomOffset={FOOTER_HEIGHT}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.manualEntry}
            >
              {isBlocked && <CameraAccessMessage status={status} />}
              <Card style={styles.form}>
                <ManualCodeForm
                  submitLabel={scanner.mode === 'batch' ? 'Add book' : 'Find book'}
                  findProblem={scanner.findProblem}
                  onSubmit={scanner.scanCode}
                  autoFocus={isTyping}
                />
              </Card>
            </KeyboardAwareScrollView>
          ) : (
            <Viewfinder hint={HINTS[scanner.mode]}>
              {scanner.problem && (
                <ScanProblemCard problem={scanner.problem} onTypeCode={() => setIsTyping(true)} />
              )}
            </Viewfinder>
          )}
        </ThemeContext>
      </View>
      {scanner.mode === 'batch' && <BatchScanPanel batch={scanner.batch} />}
      <TagChoiceSheet tags={scanner.ambiguousTags} onClose={scanner.clearAmbiguousTags} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  scanArea: { flex: 1 },
  manualEntry: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.gutter },
  form: { padding: spacing.lg },
});
