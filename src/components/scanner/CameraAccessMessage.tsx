import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { CameraStatus } from '../../hooks/useScannerCamera';
import { usePlatform } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { TextButton } from '../common/TextButton';

type BlockingStatus = Exclude<CameraStatus, 'checking' | 'granted'>;

const MESSAGES: Record<BlockingStatus, { title: string; message: string }> = {
  asking: {
    title: 'Allow the camera to scan',
    message: 'Classmark only reads barcodes and tags. It takes no pictures.',
  },
  denied: {
    title: 'The camera is switched off',
    message: 'Allow it in your phone’s settings, or type the ISBN instead.',
  },
  unavailable: {
    title: 'No camera to scan with',
    message: 'Type the ISBN printed above the barcode instead.',
  },
};

/** Says why there is no camera picture. */
export function CameraAccessMessage({ status }: { status: BlockingStatus }): ReactElement {
  const { camera } = usePlatform();
  return (
    <View style={styles.container}>
      <IconTile icon={status === 'asking' ? 'camera' : 'videocam-off'} size={56} />
      <AppText variant="section" role="heading" isCentered>
        {MESSAGES[status].title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {MESSAGES[status].message}
      </AppText>
      {status === 'denied' && <TextButton label="Open settings" onPress={camera.openSettings} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
});
