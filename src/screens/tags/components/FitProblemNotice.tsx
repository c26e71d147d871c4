import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { LabelSheet } from '../../../constants/labelSheets';
import { spacing } from '../../../constants/theme';
import {
  describeFitProblem,
  isPrintBlocked,
  type FitProblem,
} from '../../../domain/labels/labelFit';

interface FitProblemNoticeProps {
  problem: FitProblem;
  sheet: LabelSheet;
  onUseQrCode(): void;
  onChooseSheet(sheet: LabelSheet): void;
}

export function FitProblemNotice({
  problem,
  sheet,
  onUseQrCode,
  onChooseSheet,
}: FitProblemNoticeProps): ReactElement {
  const { canUseQrCode, fittingSheet } = problem;
  const hasRemedy = canUseQrCode || fittingSheet !== undefined;
  const message = describeFitProblem(problem, sheet);

  return (
    <View style={styles.container}>
      <Notice
        tone={isPrintBlocked(problem) ? 'danger' : 'warning'}
        message={hasRemedy ? message : `${message} Try another template.`}
      />
      {hasRemedy && (
        <View style={styles.remedies}>
          {canUseQrCode && (
            <Button
              isCompact
              variant="secondary"
              label="Use a QR code"
              onPress={onUseQrCode}
              style={styles.remedy}
            />
          )}
          {fittingSheet && (
            <Button
              isCompact
              variant="secondary"
              label={`Use ${fittingSheet.name}`}
              onPress={() => onChooseSheet(fittingSheet)}
              style={styles.remedy}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  remedies: { flexDirection: 'row', gap: spacing.sm },
  remedy: { flex: 1 },
});
