import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { FilterChip } from '../../../components/forms/FilterChip';
import { SearchField } from '../../../components/forms/SearchField';
import { spacing } from '../../../constants/theme';
import { useClassOptions, useSubjectOptions } from '../../../hooks/useSchoolOptions';
import type { PlanList } from '../hooks/usePlanList';
import { AiBanner } from './AiBanner';
import { UnsavedPlanNotices } from './UnsavedPlanNotices';

function PlanFilters({ list }: { list: PlanList }): ReactElement {
  const { filter, ownerFilter, changeFilter } = list;
  return (
    <View style={styles.filters}>
      <SearchField
        label="Search plans"
        value={filter.query}
        onChangeText={query => changeFilter({ query })}
      />
      <ChipRow>
        {ownerFilter.options.length > 0 && (
          <FilterChip
            label="Teacher"
            allLabel="All teachers"
            options={ownerFilter.options}
            value={ownerFilter.ownerId}
            onChange={ownerFilter.setOwnerId}
          />
        )}
        <FilterChip
          label="Class"
          allLabel="All classes"
          options={useClassOptions()}
          value={filter.classId}
          onChange={classId => changeFilter({ classId })}
        />
        <FilterChip
          label="Subject"
          allLabel="All subjects"
          options={useSubjectOptions()}
          value={filter.subjectId}
          onChange={subjectId => changeFilter({ subjectId })}
        />
        <Chip
          role="checkbox"
          label="Past weeks"
          isSelected={filter.isPastOnly}
          onPress={() => changeFilter({ isPastOnly: !filter.isPastOnly })}
        />
      </ChipRow>
    </View>
  );
}

export function PlanListHeader({ list }: { list: PlanList }): ReactElement {
  return (
    <View style={styles.header}>
      <AiBanner />
      <UnsavedPlanNotices />
      {list.hasPlans && <PlanFilters list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg },
  filters: { gap: spacing.xs },
});
