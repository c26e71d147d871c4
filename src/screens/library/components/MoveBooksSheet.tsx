import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { SelectField } from '../../../components/forms/SelectField';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useClassOptions, useSubjectOptions } from '../../../hooks/useSchoolOptions';
import type { BookDestination } from '../../../store/records/bookActions';

const UNCHANGED_OPTION = { value: undefined, label: 'Leave as it is' };

interface MoveBooksSheetProps extends ModalControls {
  onMove(destination: BookDestination): void;
}

export function MoveBooksSheet({ onMove, ...controls }: MoveBooksSheetProps): ReactElement {
  const classOptions = useClassOptions();
  const subjectOptions = useSubjectOptions();
  const [destination, setDestination] = useState<BookDestination>({});
  const { classId, subjectId } = destination;

  return (
    <BottomSheet
      {...controls}
      title="Move the selected books"
      onClosed={() => setDestination({})}
      footer={
        <Button
          label="Move books"
          isDisabled={classId === undefined && subjectId === undefined}
          onPress={() => onMove(destination)}
        />
      }
    >
      <SelectField<string | null | undefined>
        label="To class"
        hint="Books take their new class's grade, unless you gave them a different one."
        options={[UNCHANGED_OPTION, { value: null, label: 'No class' }, ...classOptions]}
        value={classId}
        onChange={value => setDestination({ subjectId, classId: value })}
      />
      <SelectField<string | null | undefined>
        label="To subject"
        options={[UNCHANGED_OPTION, { value: null, label: 'No subject' }, ...subjectOptions]}
        value={subjectId}
        onChange={value => setDestination({ classId, subjectId: value })}
      />
    </BottomSheet>
  );
}
