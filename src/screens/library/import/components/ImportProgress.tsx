import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { Illustration } from '../../../../components/states/Illustration';
import { spacing } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/useTheme';
import type { ActiveUpload } from '../useBookImport';

export function ImportProgress({ upload }: { upload: ActiveUpload }): ReactElement {
  const { colors } = useTheme();
  const isSending = upload.progress < 1;
  const processingTitle = upload.isDryRun ? 'Reading your list' : 'Adding your books';

  return (
    <ScrollContent>
      <View style={styles.container}>
        <Illustration icon={isSending ? 'cloud-upload' : 'library'} />
        <View style={styles.details}>
          <AppText variant="section" role="heading" aria-live="polite" isCentered>
            {isSending ? 'Sending your list' : processingTitle}
          </AppText>
          <AppText color="textMuted" numberOfLines={2} isCentered>
            {upload.file.name}
          </AppText>
          <View style={styles.indicator}>
            {isSending ? (
              <ProgressBar label="Sending your list" progress={upload.progress} />
            ) : (
              <ActivityIndicator aria-label={processingTitle} color={colors.primary} />
            )}
          </View>
          <AppText variant="small" color="textMuted" isCentered>
            {isSending ? `${Math.floor(upload.progress * 100)}%` : 'A long list can take a minute.'}
          </AppText>
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  details: { width: '100%', maxWidth: 280, gap: spacing.xs },
  indicator: { height: 36, justifyContent: 'center' },
});
