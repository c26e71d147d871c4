import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TimeField } from '../../components/forms/DateTimeFields';
import { FieldRow } from '../../components/forms/FieldRow';
import { TextField } from '../../components/forms/TextField';
import { WeekDaysField } from '../../components/forms/WeekDaysField';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { selectSchool } from '../../store/selectors/session';
import { selectIsOnline } from '../../store/selectors/sync';
import type { ScreenProps } from '../../types/navigation';
import { AdminOnly } from './components/AdminOnly';
import { BreakFields } from './components/BreakFields';
import { DayTimeline } from './components/DayTimeline';
import { SlotList } from './components/SlotList';
import { useSlotRegeneration } from './useSlotRegeneration';
import { useSlotSettings } from './useSlotSettings';

export function SlotGeneratorScreen({ navigation }: ScreenProps<'SlotGenerator'>): ReactElement {
  const toast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const { weekDays } = useAppSelector(selectSchool);
  const { input, isDirty, settings, previewSlots, errors, changeInput, addBreak } =
    useSlotSettings();
  const { isSaving, regenerateSlots } = useSlotRegeneration(settings);
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const periodCount = previewSlots.filter(slot => slot.kind === 'period').length;

  const saveSlots = async (): Promise<void> => {
    if (await regenerateSlots()) {
      toast.showSuccess('The school day is ready for lessons');
      allowLeaving();
      navigation.popTo('Timetable');
    }
  };

  return (
    <AdminOnly>
      <Screen
        title="Slot Generator"
        footer={
          <Footer>
            <Button
              label={
                settings ? `Create ${formatCount(periodCount, 'period')} a day` : 'Create periods'
              }
              isDisabled={!settings || !isOnline}
              isLoading={isSaving}
              onPress={saveSlots}
            />
          </Footer>
        }
      >
        <DayTimeline slots={previewSlots} />
        <ScrollContent>
          {!isOnline && (
            <Notice
              tone="warning"
              message="Creating periods needs a connection. You can still try out the preview."
            />
          )}
          <SectionHeader title="School day" />
          <FieldRow>
            <TimeField
              label="Day starts"
              value={input.dayStart}
              onChange={dayStart => changeInput({ dayStart })}
            />
            <TimeField
              label="Day ends"
              value={input.dayEnd}
              error={errors.dayEnd}
              onChange={dayEnd => changeInput({ dayEnd })}
            />
          </FieldRow>
          <TextField
            label="Period length in minutes"
            value={input.periodMin}
            error={errors.periodMin}
            onChangeText={periodMin => changeInput({ periodMin })}
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={3}
          />
          <WeekDaysField
            label="Days"
            hint="Other days keep their periods and lessons."
            weekDays={weekDays}
            value={input.days}
            error={errors.days}
            onChange={days => changeInput({ days })}
          />
          <SectionHeader title="Breaks" />
          <BreakFields
            breaks={input.breaks}
            errors={errors}
            onChange={breaks => changeInput({ breaks })}
            onAdd={addBreak}
          />
          <SectionHeader title="Preview" detail={settings && formatCount(periodCount, 'period')} />
          {settings ? (
            <SlotList slots={previewSlots} />
          ) : (
            <Notice message="Correct the marked field to see the day." />
          )}
        </ScrollContent>
      </Screen>
    </AdminOnly>
  );
}
