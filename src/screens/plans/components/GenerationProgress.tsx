import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Banner, BannerPanel } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Shimmer } from '../../../components/states/Shimmer';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import type { GenerationStep } from '../hooks/usePlanGeneration';

const STEPS: { step: GenerationStep; label: string }[] = [
  { step: 'preparing', label: 'Sending the lesson details' },
  { step: 'writing', label: 'Choosing books and writing the plan' },
  { step: 'opening', label: 'Opening your draft' },
];
const SKELETON_LINE_WIDTHS = ['40%', '100%', '92%', '64%'] as const;

interface GenerationProgressProps {
  topic: string;
  step: GenerationStep;
  onCancel(): void;
}

/** Cancel is at the top: in the footer, it would receive a second tap on Generate plan. */
export function GenerationProgress({
  topic,
  step,
  onCancel,
}: GenerationProgressProps): ReactElement {
  const { onAccent } = useTheme().colors;
  const currentIndex = STEPS.findIndex(item => item.step === step);
  return (
    <>
      <Banner style={styles.stack}>
        <View style={styles.header}>
          <Icon name="sparkles" size={28} color={onAccent} />
          <Button isCompact variant="secondary" label="Cancel" onPress={onCancel} />
        </View>
        <AppText variant="title" color="onAccent" role="heading" numberOfLines={3}>
          {topic ? `Drafting “${topic}”` : 'Drafting your plan'}
        </AppText>
        <BannerPanel>
          {STEPS.map(({ label }, index) => (
            <View key={label} style={styles.step}>
              {index === currentIndex ? (
                <ActivityIndicator color={onAccent} aria-label="In progress" />
              ) : (
                <Icon
                  name={index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'}
                  color={onAccent}
                />
              )}
              <AppText
                variant={index === currentIndex ? 'smallStrong' : 'small'}
                color="onAccent"
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          ))}
        </BannerPanel>
      </Banner>
      <Card style={styles.stack}>
        {SKELETON_LINE_WIDTHS.map(width => (
          <Shimmer key={width} width={width} height={spacing.lg} borderRadius={radii.badge} />
        ))}
      </Card>
      <AppText variant="small" color="textMuted" isCentered>
        If you leave, the draft appears in Lesson Plans.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md, padding: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
