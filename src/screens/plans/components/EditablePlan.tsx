import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { TextField } from '../../../components/forms/TextField';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { PlanTarget } from '../../../types/navigation';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { LessonFields } from './LessonFields';
import { PlanActionSheet } from './PlanActionSheet';
import { PlanBadges } from './PlanBadges';
import { PlanBody } from './PlanBody';
import { PlanEditorFooter } from './PlanEditorFooter';

const NOTICE_MESSAGES = {
  unparseable: "The AI's answer didn't fit the sections, so all of it is in Objectives.",
  truncated: "The AI's answer was cut off. What arrived is in Objectives.",
};

interface EditablePlanProps {
  target: PlanTarget;
}

export function EditablePlan({ target }: EditablePlanProps): ReactElement {
  const navigation = useNavigation();
  const actionSheet = useDisclosure();
  const editor = usePlanEditor(target);
  const { plan, values, errors, changeValues } = editor;
  const isDeleted = Boolean(target.planId) && !plan;
  const hasContent =
    values.objectives || values.activities || values.assessment || values.bookIds[0];
  const bodyError = errors.objectives ?? errors.bookIds ?? errors.activities ?? errors.assessment;

  if (isDeleted && !editor.hasChanges) {
    return (
      <Screen title="Lesson plan">
        <NotFoundState noun="plan" />
      </Screen>
    );
  }

  return (
    <Screen
      title={target.planId ? 'Edit plan' : 'New plan'}
      action={
        plan && { icon: 'ellipsis-horizontal', label: 'More actions', onPress: actionSheet.open }
      }
      footer={<PlanEditorFooter state={plan?.state ?? 'draft'} onSave={editor.savePlan} />}
    >
      <ScrollContent key={editor.rejectionCount}>
        {plan && <PlanBadges plan={plan} />}
        {plan?.aiNotice && <Notice tone="warning" message={NOTICE_MESSAGES[plan.aiNotice]} />}
        {isDeleted && (
          <Notice
            tone="warning"
            message="This plan was deleted on another device. Save to keep it as a new plan."
          />
        )}
        {bodyError ? <Notice tone="danger" message={bodyError} /> : null}
        <TextField
          label="Title"
          placeholder="What is the lesson about?"
          value={values.title}
          error={errors.title}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          onChangeText={title => changeValues({ title })}
        />
        <LessonFields values={values} errors={errors} onChange={changeValues} />
        {!target.planId && !hasContent && (
          <Button
            isCompact
            variant="tinted"
            icon="sparkles"
            label="Draft this lesson with AI"
            onPress={editor.switchToAiPlan}
          />
        )}
        <PlanBody
          values={values}
          onEditSection={field => navigation.navigate('PlanSection', { target, field })}
          onChangeBooks={bookIds => changeValues({ bookIds })}
        />
      </ScrollContent>
      {plan && (
        <PlanActionSheet plan={plan} disclosure={actionSheet} onDeleted={editor.closeEditor} />
      )}
    </Screen>
  );
}
