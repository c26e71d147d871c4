import type { ReactElement } from 'react';
import type { ScannerCamera } from '../../hooks/useScannerCamera';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';

export function TorchButton({ camera }: { camera: ScannerCamera }): ReactElement | null {
  const { colors } = useTheme();
  if (!camera.hasTorch) {
    return null;
  }
  return (
    <IconButton
      icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={camera.isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      color={colors.onAccent}
      onPress={camera.toggleTorch}
    />
  );
}
