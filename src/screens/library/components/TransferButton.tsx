import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLibraryExport } from '../../../hooks/useLibraryExport';
import { useTheme } from '../../../hooks/useTheme';

export function TransferButton(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const { exportLibrary, isExporting } = useLibraryExport();

  const actions: SheetAction[] = [
    {
      label: 'Import books',
      description: 'From a spreadsheet, another app or a library system',
      icon: 'download',
      onPress: () => navigation.navigate('ImportBooks'),
    },
    {
      label: 'Export the library',
      description: "All the school's books as a spreadsheet (CSV)",
      icon: 'share',
      onPress: exportLibrary,
    },
  ];

  return (
    <>
      {isExporting ? (
        <ActivityIndicator color={colors.primary} aria-label="Exporting the library" />
      ) : (
        <TextButton
          isSmall
          label="Import"
          accessibilityLabel="Import or export"
          onPress={sheet.open}
        />
      )}
      <ActionSheet
        title="Import or export"
        actions={actions}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
