import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface SideMenuControls {
  openMenu(): void;
}

export const SideMenuContext = createContext<SideMenuControls | null>(null);

export function useSideMenu(): SideMenuControls {
  return useRequiredContext(SideMenuContext, 'SideMenuContext');
}
