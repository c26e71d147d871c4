import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { FieldRow } from '../../../components/forms/FieldRow';
import { ClassField, SubjectField } from '../../../components/forms/SchoolFields';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import type { BatchScan } from '../useBatchScan';

export function BatchScanSettingsForm({ batch }: { batch: BatchScan }): ReactElement {
  const { settings, changeSettings } = batch;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <FieldRow>
        <ClassField value={settings.classId} onChange={classId => changeSettings({ classId })} />
        <SubjectField
          value={settings.subjectId}
          onChange={subjectId => changeSettings({ subjectId })}
        />
      </FieldRow>
      <SwitchRow
        label="Skip catalogued books"
        description="For a shelf you have scanned before. Otherwise each scan adds a copy."
        value={settings.shouldSkipCatalogued}
        onChange={shouldSkipCatalogued => changeSettings({ shouldSkipCatalogued })}
      />
    </ScrollView>
  );
}
