import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radii, spacing } from '../../constants/theme';
import { parseScannedCode } from '../../domain/scanning/parseScannedCode';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useScannerCamera } from '../../hooks/useScannerCamera';
import { usePlatform } from '../../hooks/useServices';
import { BottomSheet } from '../overlays/BottomSheet';
import { CameraAccessMessage } from './CameraAccessMessage';
import { TorchButton } from './TorchButton';
import { CameraPicture, Viewfinder } from './Viewfinder';

interface IsbnScannerModalProps {
  isOpen: boolean;
  onClose(): void;
  /** Receives the ISBN, or the code as scanned if it has none, for the form to explain. */
  onScan(value: string): void;
}

/** Mounted only while the sheet shows, so the camera is asked for when it is needed. */
function IsbnCamera({ isOpen, onClose, onScan }: IsbnScannerModalProps): ReactElement {
  const camera = useScannerCamera();
  const { haptics } = usePlatform();
  const { recordUsageEvent } = useRecordActions();

  const finishScan = (value: string): void => {
    const code = parseScannedCode(value);
    const isbn = code.kind === 'problem' ? null : code.isbn;
    haptics.trigger(isbn ? 'success' : 'error');
    recordUsageEvent('scan');
    onScan(isbn ?? value);
    onClose();
  };

  if (camera.status !== 'granted' && camera.status !== 'checking') {
    return <CameraAccessMessage status={camera.status} />;
  }
  return (
    <View style={styles.picture}>
      {camera.status === 'granted' && (
        <CameraPicture camera={camera} isActive={isOpen} onScan={finishScan} />
      )}
      <Viewfinder hint="Point at the barcode on the back." />
      <View style={styles.torch}>
        <TorchButton camera={camera} />
      </View>
    </View>
  );
}

/** Scans one code into a form, then closes. */
export function IsbnScannerModal(props: IsbnScannerModalProps): ReactElement {
  return (
    <BottomSheet title="Scan the ISBN" isOpen={props.isOpen} onClose={props.onClose}>
      <IsbnCamera {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 360,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: darkTheme.colors.background,
  },
  torch: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
