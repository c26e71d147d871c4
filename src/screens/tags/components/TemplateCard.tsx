import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { PressableCard } from '../../../components/common/Card';
import { LabelPreview } from '../../../components/labels/LabelPreview';
import type { PaperSize } from '../../../constants/labelSheets';
import { accents, radii, spacing } from '../../../constants/theme';
import { formatLabelSize } from '../../../domain/labels/sheetChoice';
import { inks } from '../../../domain/labels/shapes';
import { getTemplateSize, listSheets } from '../../../domain/labels/sheets';
import type { Label } from '../../../domain/labels/types';
import { mixColors } from '../../../utils/mixColors';
import { PreviewStage } from './PreviewStage';

const STAGE_HEIGHT = 132;
/** Small templates are drawn smaller, so the gallery shows their relative size. */
const MAX_DP_PER_MM = 3.2;

interface TemplateCardProps {
  label: Label;
  /** The card names the sheets of this paper size. */
  paperSize: PaperSize;
  width: number;
  onPress(): void;
}

export function TemplateCard({
  label,
  paperSize,
  width,
  onPress,
}: TemplateCardProps): ReactElement {
  const { template } = label;
  const size = formatLabelSize(getTemplateSize(template));
  const sheetIds = listSheets([template])
    .filter(sheet => sheet.paperSize === paperSize && !sheet.hasCutLines)
    .map(({ id }) => id);
  const sheetNames = `Avery ${sheetIds.join(', ')}`;
  const previewWidth = Math.min(width - 4 * spacing.sm, template.widthMm * MAX_DP_PER_MM);
  const isTab = template.kind === 'tab';

  return (
    <PressableCard
      label={`${template.name}, ${size}, ${sheetNames}`}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <PreviewStage style={styles.stage}>
        <View aria-hidden>
          <LabelPreview
            {...label}
            width={isTab ? previewWidth - spacing.md : previewWidth}
            maxHeight={STAGE_HEIGHT - 2 * spacing.md}
          />
          {isTab && <View style={[styles.folder, { width: previewWidth }]} />}
        </View>
      </PreviewStage>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{template.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {size}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {sheetNames}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  stage: { height: STAGE_HEIGHT, borderRadius: radii.tile },
  folder: {
    height: 52,
    borderRadius: radii.badge,
    borderTopLeftRadius: 0,
    backgroundColor: mixColors(accents.warning, inks.paleYellow, 0.28),
  },
  texts: { gap: spacing.xs / 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
