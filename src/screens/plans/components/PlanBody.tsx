import type { ReactElement } from 'react';
import type { PlanValues } from '../../../domain/plans/planForm';
import type { SectionField } from '../../../domain/plans/planView';
import type { FieldErrors } from '../hooks/useLessonValidation';
import { PlanMaterials } from './PlanMaterials';
import { PlanSection } from './PlanSection';

interface PlanBodyProps {
  values: Pick<PlanValues, SectionField | 'bookIds'>;
  errors?: FieldErrors;
  onEditSection?(field: SectionField): void;
  onChangeBooks?(bookIds: string[]): void;
}

export function PlanBody({
  values,
  errors = {},
  onEditSection,
  onChangeBooks,
}: PlanBodyProps): ReactElement {
  const renderSection = (field: SectionField): ReactElement => (
    <PlanSection field={field} html={values[field]} error={errors[field]} onEdit={onEditSection} />
  );
  return (
    <>
      {renderSection('objectives')}
      <PlanMaterials bookIds={values.bookIds} error={errors.bookIds} onChange={onChangeBooks} />
      {renderSection('activities')}
      {renderSection('assessment')}
    </>
  );
}
