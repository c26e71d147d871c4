import type { TagTemplate } from '../../constants/tagTemplates';
import type { Book } from '../../types/records';
import type { Label } from '../labels/types';
import { getDefaultTargetType } from './tagForm';
import { buildTagLabel, PREVIEW_TAG_ID } from './tagLabel';

/** Records of the school for the template gallery. A new school has only its name. */
export interface SampleSources {
  schoolName: string;
  book: Book | undefined;
  className: string | undefined;
  studentName: string | undefined;
  subjectName: string | undefined;
}

/** Fills `template` for the kind of target that it is designed for. */
export function buildSampleLabel(template: TagTemplate, sources: SampleSources): Label {
  const targetType = getDefaultTargetType(template);
  const targetLabels = {
    book: 'Book title',
    folder: `${sources.subjectName ?? 'Class'} notes`,
    file: 'Worksheets',
    page: 'Page 42',
  };
  const tag = {
    id: PREVIEW_TAG_ID,
    templateId: template.id,
    targetType,
    targetId: null,
    targetLabel: targetLabels[targetType],
    studentName: sources.studentName ?? 'Student name',
    classId: null,
    schoolName: sources.schoolName,
    codeType: template.defaultCodeType,
    copies: 1,
  };
  return buildTagLabel(tag, targetType === 'book' ? sources.book : undefined, sources.className);
}
