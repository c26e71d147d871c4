import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useApi } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { hasErrorCode, NETWORK_ERROR_CODE } from '../../../services/ApiError';
import {
  type GenerationRequest,
  requestGenerationCancellation,
  requestPlanGeneration,
} from '../../../services/planRequests';
import { synchronize } from '../../../store/sync/syncActions';

export type GenerationStep = 'preparing' | 'writing' | 'opening';

type GenerationState =
  | { status: 'idle' }
  | { status: GenerationStep; request: GenerationRequest }
  | { status: 'failed'; request: GenerationRequest; error: unknown };

interface PlanGeneration {
  state: GenerationState;
  startGeneration(values: Omit<GenerationRequest, 'id'>): Promise<void>;
  cancelGeneration(): void;
}

/** Without an answer the plan may exist, and repeating its id fetches it instead of a second one. */
function chooseRequestId(state: GenerationState, values: Omit<GenerationRequest, 'id'>): string {
  const isRepeat =
    state.status === 'failed' &&
    [NETWORK_ERROR_CODE, 'service_unavailable'].some(code => hasErrorCode(state.error, code)) &&
    isEqual(state.request, { ...values, id: state.request.id });
  return isRepeat ? state.request.id : createUuid();
}

export function usePlanGeneration(): PlanGeneration {
  const api = useApi();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [state, setState] = useState<GenerationState>({ status: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  const startGeneration = async (values: Omit<GenerationRequest, 'id'>): Promise<void> => {
    const request = { ...values, id: chooseRequestId(state, values) };
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'preparing', request });
    // A class or subject that was just added must reach the server first.
    await dispatch(synchronize());
    if (signal.aborted) {
      return;
    }
    setState({ status: 'writing', request });
    try {
      await requestPlanGeneration(api, request, signal);
      setState({ status: 'opening', request });
      await dispatch(synchronize());
    } catch (error) {
      if (!signal.aborted) {
        setState({ status: 'failed', request, error });
      }
    }
  };

  const cancelGeneration = (): void => {
    abortController.current?.abort();
    if (state.status === 'writing') {
      requestGenerationCancellation(api, state.request.id).catch(() =>
        toast.showError("We couldn't stop the draft, so it may still appear in Lesson Plans."),
      );
    }
    setState({ status: 'idle' });
  };

  return { state, startGeneration, cancelGeneration };
}
