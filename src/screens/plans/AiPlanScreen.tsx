import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/forms/TextField';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MAX_AI_NOTES_LENGTH, MAX_TOPIC_LENGTH } from '../../domain/plans/planForm';
import type { ScreenProps } from '../../types/navigation';
import { formatRemainingRequests, formatResetTime } from './aiAvailability';
import { GenerationProgress } from './components/GenerationProgress';
import { LessonFields } from './components/LessonFields';
import { useAiPlan } from './hooks/useAiPlan';

const TITLE = 'AI Plan';

export function AiPlanScreen({ route }: ScreenProps<'AiPlan'>): ReactElement {
  const aiPlan = useAiPlan(route.params);
  const { values, errors, quota, unavailabilityMessage, failureMessage, changeValues } = aiPlan;

  if (aiPlan.step) {
    return (
      <Screen key="progress" title={TITLE}>
        <ScrollContent>
          <GenerationProgress
            topic={values.topic.trim()}
            step={aiPlan.step}
            onCancel={aiPlan.cancelGeneration}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const generateButton = (
    <Button
      icon="sparkles"
      label={quota?.remaining === 0 ? `Available ${formatResetTime(quota)}` : 'Generate plan'}
      isDisabled={unavailabilityMessage !== null}
      onPress={aiPlan.generatePlan}
    />
  );
  return (
    <Screen title={TITLE} footer={<Footer>{generateButton}</Footer>}>
      <ScrollContent key={aiPlan.rejectionCount}>
        {unavailabilityMessage && <Notice tone="warning" message={unavailabilityMessage} />}
        {failureMessage && <Notice tone="danger" message={failureMessage} />}
        {!unavailabilityMessage && !failureMessage && (
          <Notice
            icon="sparkles"
            message="Get a draft with objectives, timed activities and books from your library."
          />
        )}
        <TextField
          label="Topic"
          placeholder="What is the lesson about?"
          hint="Leave it empty and AI picks one for the grade."
          value={values.topic}
          error={errors.topic}
          maxLength={MAX_TOPIC_LENGTH}
          returnKeyType="done"
          onChangeText={topic => changeValues({ topic })}
        />
        <LessonFields values={values} errors={errors} onChange={changeValues} />
        <TextField
          multiline
          label="Notes"
          placeholder="Optional: what they already know, or a kind of activity"
          hint="The AI reads these notes, so leave out pupils' names."
          value={values.notes}
          maxLength={MAX_AI_NOTES_LENGTH}
          onChangeText={notes => changeValues({ notes })}
        />
        {quota && !unavailabilityMessage && (
          <AppText variant="caption" color="textMuted" isCentered>
            {formatRemainingRequests(quota)}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}
