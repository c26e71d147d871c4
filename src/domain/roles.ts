import type { Role } from '../types/records';

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  teacher: 'Teacher',
  librarian: 'Librarian',
};
