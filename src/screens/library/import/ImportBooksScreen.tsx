import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../types/navigation';
import { ImportFailure } from './components/ImportFailure';
import { ImportFooter } from './components/ImportFooter';
import { ImportIntroduction } from './components/ImportIntroduction';
import { ImportPreview } from './components/ImportPreview';
import { ImportProgress } from './components/ImportProgress';
import { ImportResult } from './components/ImportResult';
import { useBookImport } from './useBookImport';

export function ImportBooksScreen({ navigation }: ScreenProps<'ImportBooks'>): ReactElement {
  const bookImport = useBookImport();
  const { activeUpload, completedUpload, failedUpload, startUpload } = bookImport;

  const renderContent = (): ReactElement => {
    // While its options change, a preview stays on screen and keeps its scroll position.
    if (activeUpload && !(activeUpload.isDryRun && completedUpload)) {
      return <ImportProgress upload={activeUpload} />;
    }
    if (!completedUpload) {
      return failedUpload ? <ImportFailure upload={failedUpload} /> : <ImportIntroduction />;
    }
    if (!completedUpload.isDryRun) {
      return <ImportResult report={completedUpload.report} />;
    }
    return (
      <ImportPreview
        upload={completedUpload}
        options={(activeUpload ?? completedUpload).options}
        failedUpload={failedUpload}
        onChangeOptions={options => startUpload({ ...completedUpload, options })}
      />
    );
  };

  return (
    <Screen
      title="Import books"
      footer={<ImportFooter {...bookImport} onOpenLibrary={() => navigation.popTo('Library')} />}
    >
      {renderContent()}
    </Screen>
  );
}
