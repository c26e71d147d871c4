import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../constants/theme';
import { ClassList } from './components/ClassList';
import { SubjectList } from './components/SubjectList';
import type { GroupingResource } from './useGroupingDeletion';

const TABS = [
  { value: 'classes', label: 'Classes' },
  { value: 'subjects', label: 'Subjects' },
] as const;

export function ClassesScreen(): ReactElement {
  const [tab, setTab] = useState<GroupingResource>('classes');
  return (
    <Screen title="Classes & Subjects" isTopLevel>
      <View style={styles.tabs}>
        <SegmentedControl label="List" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'classes' ? <ClassList /> : <SubjectList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: spacing.gutter, paddingBottom: spacing.md },
});
