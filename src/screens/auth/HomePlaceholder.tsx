import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner, BannerPanel } from '../../components/common/Banner';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Shimmer } from '../../components/states/Shimmer';
import { radii, sizes, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPullProgress } from '../../store/selectors/sync';

const COLUMN_COUNT = 3;
const LESSON_COUNT = 4;

function ShimmerRow({ height }: { height: number }): ReactElement {
  return (
    <View style={styles.row}>
      {times(COLUMN_COUNT, index => (
        <View key={index} style={styles.cell}>
          <Shimmer height={height} />
        </View>
      ))}
    </View>
  );
}

/** The shape of Home, with the progress of the first pull in its banner. */
export function HomePlaceholder(): ReactElement {
  const progress = useAppSelector(selectPullProgress);
  return (
    <>
      <Banner style={styles.banner}>
        <View style={styles.heading}>
          <AppText variant="small" color="onAccent">
            After this, Classmark works offline too
          </AppText>
          <AppText variant="title" color="onAccent" role="heading">
            Getting your school ready
          </AppText>
        </View>
        <BannerPanel>
          <AppText variant="bodyStrong" color="onAccent">
            {`Downloading · ${Math.round(progress * 100)}%`}
          </AppText>
          <ProgressBar isOnBanner label="Downloading your school" progress={progress} />
        </BannerPanel>
      </Banner>
      <ShimmerRow height={114} />
      <ShimmerRow height={sizes.field} />
      <Shimmer height={24} width="30%" borderRadius={radii.badge} />
      {times(LESSON_COUNT, index => (
        <Shimmer key={index} height={60} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
