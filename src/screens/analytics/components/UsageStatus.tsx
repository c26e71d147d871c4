import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { Shimmer } from '../../../components/states/Shimmer';
import { describeUsageAge } from '../../../domain/analytics/charts';
import type { UsageFigures } from '../../../domain/analytics/usageFigures';
import type { UsageRequestState } from '../useUsageSnapshot';

const WEEKLY_CARD_HEIGHT = 190;

interface UsageStatusProps {
  usage: UsageFigures | null;
  request: UsageRequestState;
}

/** Explains why the weekly charts are missing or out of date. */
export function UsageStatus({ usage, request }: UsageStatusProps): ReactElement | null {
  const { isOnline, errorMessage, refresh } = request;
  if (!isOnline) {
    const message = usage
      ? describeUsageAge(usage)
      : 'Connect once to see scans and tags printed per week.';
    return <Notice icon="time-outline" message={message} />;
  }
  if (errorMessage) {
    return (
      <Notice
        tone={usage ? 'warning' : 'danger'}
        message={
          usage
            ? `Couldn't refresh. ${describeUsageAge(usage)}`
            : `Scans and tags printed didn't load. ${errorMessage}`
        }
        action={{ label: 'Retry', onPress: refresh }}
      />
    );
  }
  return usage ? null : (
    <View accessible role="progressbar" aria-label="Loading scans and tags printed">
      <Shimmer height={WEEKLY_CARD_HEIGHT} />
    </View>
  );
}
