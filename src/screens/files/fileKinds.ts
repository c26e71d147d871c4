import type { IconName } from '../../components/common/Icon';
import { accents } from '../../constants/theme';
import type { MediaFile } from '../../store/uploads/mediaFile';

export type FileKind = MediaFile['kind'];

export const FILE_KINDS: Record<FileKind, { label: string; icon: IconName; accent: string }> = {
  label_sheet: { label: 'Labels', icon: 'pricetags', accent: accents.brand },
  plan_export: { label: 'Plans', icon: 'document-text', accent: accents.success },
  timetable: { label: 'Timetable', icon: 'calendar', accent: accents.info },
  progress_report: { label: 'Reports', icon: 'bar-chart', accent: accents.warning },
  document: { label: 'PDF', icon: 'document', accent: accents.neutral },
  cover: { label: 'Book cover', icon: 'image', accent: accents.violet },
};
