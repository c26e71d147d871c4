import { useMemo, useState } from 'react';
import { z } from 'zod';
import type { PaperSize } from '../../../constants/labelSheets';
import { type DateRange, getSchoolWeek, toCalendarDate } from '../../../domain/calendar';
import { getDefaultPaperSize } from '../../../domain/labels/sheets';
import {
  type ExportPreset,
  getExportPeriod,
  isInExportPeriod,
} from '../../../domain/plans/planExport';
import { filterPlanViews } from '../../../domain/plans/planFilter';
import type { PlanView } from '../../../domain/plans/planView';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useNow } from '../../../hooks/useNow';
import { selectSchool } from '../../../store/selectors/session';
import { type OwnerFilter, useOwnerFilter } from './useOwnerFilter';

const paperSizeSchema = z.enum(['A4', 'Letter']);

interface ExportOptions {
  preset: ExportPreset;
  customRange: DateRange;
  classIds: string[];
  subjectIds: string[];
}

export interface PlanExportSelection {
  options: ExportOptions;
  ownerFilter: OwnerFilter;
  paperSize: PaperSize;
  range: DateRange;
  views: PlanView[];
  changeOptions(changes: Partial<ExportOptions>): void;
  setPaperSize(paperSize: PaperSize): void;
}

export function usePlanExportSelection(): PlanExportSelection {
  const today = toCalendarDate(useNow());
  const { weekDays } = useAppSelector(selectSchool);
  const ownerFilter = useOwnerFilter();
  const [storedPaperSize, setPaperSize] = useLocalValue('planPaperSize', paperSizeSchema);
  const [options, setOptions] = useState<ExportOptions>({
    preset: 'thisWeek',
    customRange: getSchoolWeek(today, weekDays),
    classIds: [],
    subjectIds: [],
  });
  const { range, views } = useMemo(() => {
    const { preset, customRange } = options;
    const period = getExportPeriod(preset, { today, weekDays, customRange });
    const datedViews = ownerFilter.views.filter(({ plan }) => isInExportPeriod(plan.date, period));
    return { range: period, views: filterPlanViews(datedViews, options) };
  }, [options, ownerFilter.views, today, weekDays]);

  return {
    options,
    ownerFilter,
    paperSize: storedPaperSize ?? getDefaultPaperSize(),
    range,
    views,
    changeOptions: changes => setOptions(current => ({ ...current, ...changes })),
    setPaperSize,
  };
}
