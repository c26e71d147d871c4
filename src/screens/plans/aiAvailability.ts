import { format } from 'date-fns';
import { describeErrorCode } from '../../services/errorMessages';
import type { PlanQuota } from '../../services/planRequests';

/** In the device's time zone, such as "Tue 00:00". */
export function formatResetTime({ resetAt }: PlanQuota): string {
  return format(new Date(resetAt), 'EEE HH:mm');
}

export function formatRemainingRequests({ remaining, limit }: PlanQuota): string {
  return `${remaining} of ${limit} left today`;
}

/** Returns null if a plan can be generated. */
export function describeAiUnavailability(
  quota: PlanQuota | null,
  isOnline: boolean,
): string | null {
  if (!isOnline) {
    return 'Drafting with AI needs a connection. You can still write a plan yourself.';
  }
  if (quota && !quota.isModelConfigured) {
    return describeErrorCode('model_not_configured');
  }
  if (quota?.remaining === 0) {
    return `You've used today's ${quota.limit} AI drafts. You get ${quota.limit} more on ${formatResetTime(quota)}.`;
  }
  return null;
}
