import type { ReactElement } from 'react';
import type { PlanValues } from '../../../domain/plans/planForm';
import type { SectionField } from '../../../domain/plans/planView';
import { PlanMaterials } from './PlanMaterials';
import { PlanSection } from './PlanSection';

interface PlanBodyProps {
  values: Pick<PlanValues, SectionField | 'bookIds'>;
  onEditSection?(field: SectionField): void;
  onChangeBooks?(bookIds: string[]): void;
}

export function PlanBody({ values, onEditSection, onChangeBooks }: PlanBodyProps): ReactElement {
  const renderSection = (field: SectionField): ReactElement => (
    <PlanSection field={field} html={values[field]} onEdit={onEditSection} />
  );
  return (
    <>
      {renderSection('objectives')}
      <PlanMaterials bookIds={values.bookIds} onChange={onChangeBooks} />
      {renderSection('activities')}
      {renderSection('assessment')}
    </>
  );
}
