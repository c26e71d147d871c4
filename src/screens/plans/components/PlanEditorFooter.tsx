import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Footer } from '../../../components/layout/Footer';
import type { LessonPlan } from '../../../types/records';

type PlanState = LessonPlan['state'];

const BUTTONS_BY_STATE: Record<PlanState, { label: string; state: PlanState }[]> = {
  draft: [
    { label: 'Save draft', state: 'draft' },
    { label: 'Save as ready', state: 'ready' },
  ],
  ready: [
    { label: 'Mark taught', state: 'taught' },
    { label: 'Save', state: 'ready' },
  ],
  taught: [{ label: 'Save', state: 'taught' }],
};

interface PlanEditorFooterProps {
  state: PlanState;
  onSave(state: PlanState): void;
}

export function PlanEditorFooter({ state, onSave }: PlanEditorFooterProps): ReactElement {
  const buttons = BUTTONS_BY_STATE[state];
  return (
    <Footer>
      {buttons.map((button, index) => (
        <Button
          key={button.state}
          label={button.label}
          variant={index === buttons.length - 1 ? 'primary' : 'secondary'}
          onPress={() => onSave(button.state)}
        />
      ))}
    </Footer>
  );
}
