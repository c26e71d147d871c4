import type { IconName } from '../../components/common/Icon';
import { accents } from '../../constants/theme';
import { describeErrorCode } from '../../services/errorMessages';
import type { MediaFile } from '../../store/uploads/mediaFile';

interface UploadStatus {
  label: string;
  icon: IconName;
  accent: string;
}

export function getUploadStatus(file: MediaFile, isOnline: boolean): UploadStatus {
  if (file.uploadState === 'uploaded') {
    return { label: 'Uploaded', icon: 'cloud-done', accent: accents.success };
  }
  if (file.uploadState === 'failed') {
    return { label: 'Not uploaded', icon: 'alert-circle', accent: accents.danger };
  }
  return isOnline && !file.errorCode
    ? { label: 'Uploading…', icon: 'cloud-upload', accent: accents.info }
    : { label: 'Waiting to upload', icon: 'time', accent: accents.warning };
}

export function describeUploadProblem(file: MediaFile, isOnline: boolean): string | null {
  if (!file.errorCode) {
    return null;
  }
  if (file.uploadState === 'failed') {
    return describeErrorCode(file.errorCode);
  }
  return isOnline ? "It didn't go through yet. We'll keep trying." : null;
}
