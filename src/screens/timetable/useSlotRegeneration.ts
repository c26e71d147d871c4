import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { formatCount } from '../../domain/text';
import { generateDaySlots } from '../../domain/timetable/slotGeneration';
import type { SlotSettings } from '../../domain/timetable/slotSettingsSchema';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useApi } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/ApiError';
import { describeError } from '../../services/errorMessages';
import { requestSlotRegeneration } from '../../services/timetableRequests';
import { synchronize } from '../../store/sync/syncActions';
import type { ApiSchemas } from '../../types/records';

interface SlotRegeneration {
  isSaving: boolean;
  /** Resolves with whether the slots were replaced. */
  regenerateSlots(): Promise<boolean>;
}

function buildSlots(settings: SlotSettings): ApiSchemas['GeneratedSlot'][] {
  const daySlots = generateDaySlots(settings);
  return settings.days.flatMap(day =>
    daySlots.map(({ start, end, kind }) => ({ id: createUuid(), day, start, end, kind })),
  );
}

export function useSlotRegeneration(settings: SlotSettings | undefined): SlotRegeneration {
  const api = useApi();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  // The ids last as long as the settings, so the server recognises a retry.
  const slots = useMemo(() => (settings ? buildSlots(settings) : []), [settings]);

  /** The server counts the entries, so the user confirms the number that is really deleted. */
  const sendSlots = async (confirmedEntryCount: number): Promise<boolean> => {
    try {
      await requestSlotRegeneration(api, { slots, confirmedEntryCount });
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'entries_exist')) {
        throw error;
      }
      const entryCount = Number(error.response.conflict?.entryCount);
      const countText = formatCount(entryCount, 'lesson');
      const isConfirmed = await confirm({
        title: `Clear ${countText}?`,
        message: `New periods replace the old ones on the days you chose, and ${countText} will be removed from the timetable. Lesson plans are kept.`,
        confirmLabel: `Clear ${countText}`,
        isDestructive: true,
      });
      return isConfirmed && sendSlots(entryCount);
    }
  };

  const regenerateSlots = async (): Promise<boolean> => {
    setIsSaving(true);
    try {
      // Entries that still wait in the outbox must be counted too.
      await dispatch(synchronize());
      const isReplaced = await sendSlots(0);
      await dispatch(synchronize());
      return isReplaced;
    } catch (error) {
      toast.showError(describeError(error));
      return false;
    } finally {
      setIsSaving(false);
    }
  };

  return { isSaving, regenerateSlots };
}
