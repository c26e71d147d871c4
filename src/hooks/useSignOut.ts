import { useState } from 'react';
import { formatCount } from '../domain/text';
import { selectUnsentWork, type UnsentWork } from '../store/selectors/unsentWork';
import { signOut } from '../store/session/sessionActions';
import { useAppStore } from './useAppStore';
import { useConfirm, type ConfirmOptions } from './useConfirm';

interface SignOutControls {
  confirmSignOut(): Promise<void>;
  isSigningOut: boolean;
}

const PLAIN_CONFIRMATION: ConfirmOptions = {
  title: 'Sign out?',
  message: "Everything is saved. You'll need a connection to sign in again.",
  confirmLabel: 'Sign out',
};

function buildLossWarning(work: UnsentWork): ConfirmOptions | null {
  const { changeCount, failureCount, fileCount, unsavedPlanCount } = work;
  const losses = [
    changeCount > 0 && `${formatCount(changeCount, "change hasn't", "changes haven't")} been sent.`,
    failureCount > 0 &&
      `${formatCount(failureCount, 'change needs', 'changes need')} your attention.`,
    fileCount > 0 && `${formatCount(fileCount, "file hasn't", "files haven't")} been uploaded.`,
    unsavedPlanCount > 0 &&
      `${formatCount(unsavedPlanCount, 'plan has', 'plans have')} unsaved changes.`,
  ].filter(Boolean);
  if (losses.length === 0) {
    return null;
  }
  return {
    title: 'Sign out and lose work?',
    message: `${losses.join(' ')} Signing out deletes this work for good.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Warns before unsent work is lost. With `shouldAlwaysConfirm`, it also asks if there is none. */
export function useSignOut({ shouldAlwaysConfirm = false } = {}): SignOutControls {
  const store = useAppStore();
  const confirm = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const confirmSignOut = async (): Promise<void> => {
    const warning = buildLossWarning(selectUnsentWork(store.getState()));
    const shouldConfirm = warning !== null || shouldAlwaysConfirm;
    if (shouldConfirm && !(await confirm(warning ?? PLAIN_CONFIRMATION))) {
      return;
    }
    setIsSigningOut(true);
    await store.dispatch(signOut());
  };

  return { confirmSignOut, isSigningOut };
}
