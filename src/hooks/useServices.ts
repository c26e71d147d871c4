import { createContext } from 'react';
import type { Platform } from '../platform/Platform';
import type { ApiClient } from '../services/apiClient';
import { useRequiredContext } from './useRequiredContext';

export const PlatformContext = createContext<Platform | null>(null);
export const ApiContext = createContext<ApiClient | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

/** For requests that need a connection. Edits of records go through `useRecordActions`. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
