import type { IconName } from '../components/common/Icon';
import type { RouteName } from '../types/navigation';

export interface MenuItem {
  route: RouteName;
  label: string;
  icon: IconName;
}

export const MENU_ITEMS: readonly MenuItem[] = [
  { route: 'Home', label: 'Home', icon: 'home-outline' },
  { route: 'Library', label: 'Library', icon: 'library-outline' },
  { route: 'Scanner', label: 'Scan', icon: 'scan-outline' },
  { route: 'Tags', label: 'Tags', icon: 'pricetags-outline' },
  { route: 'Plans', label: 'Lesson Plans', icon: 'document-text-outline' },
  { route: 'Timetable', label: 'Timetable', icon: 'calendar-outline' },
  { route: 'Classes', label: 'Classes & Subjects', icon: 'people-outline' },
  { route: 'Analytics', label: 'Analytics', icon: 'bar-chart-outline' },
  { route: 'RecentFiles', label: 'Recent files', icon: 'folder-open-outline' },
  { route: 'Settings', label: 'Settings', icon: 'settings-outline' },
];
