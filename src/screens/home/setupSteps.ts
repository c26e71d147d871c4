import type { IconName } from '../../components/common/Icon';
import { accents } from '../../constants/theme';
import type { SetupProgress } from '../../store/selectors/setupProgress';
import type { Role } from '../../types/records';

export interface SetupStep {
  title: string;
  hint: string;
  icon: IconName;
  accent: string;
  route: 'Classes' | 'Library' | 'SlotGenerator' | 'Invites' | 'Templates' | 'Plans';
  progressKey: keyof SetupProgress;
}

const CREATE_CLASSES: SetupStep = {
  title: 'Create your classes',
  hint: 'Group books, tags and plans by class',
  icon: 'people',
  accent: accents.violet,
  route: 'Classes',
  progressKey: 'hasClasses',
};

const ADD_BOOK: SetupStep = {
  title: 'Add your first book',
  hint: 'Scan it, type it or import a list',
  icon: 'book',
  accent: accents.brand,
  route: 'Library',
  progressKey: 'hasBooks',
};

const GENERATE_SLOTS: SetupStep = {
  title: 'Set up the school day',
  hint: 'Periods and breaks in one step',
  icon: 'calendar',
  accent: accents.success,
  route: 'SlotGenerator',
  progressKey: 'hasSlots',
};

const INVITE_STAFF: SetupStep = {
  title: 'Invite your teachers',
  hint: 'Share a code with each of them',
  icon: 'person-add',
  accent: accents.warning,
  route: 'Invites',
  progressKey: 'hasInvitedStaff',
};

const PRINT_TAG: SetupStep = {
  title: 'Print a book tag',
  hint: 'Pick a design and add a name',
  icon: 'pricetag',
  accent: accents.success,
  route: 'Templates',
  progressKey: 'hasTaggedBooks',
};

const WRITE_PLAN: SetupStep = {
  title: 'Plan your first lesson',
  hint: 'Write it, or start from an AI draft',
  icon: 'document-text',
  accent: accents.warning,
  route: 'Plans',
  progressKey: 'hasOwnPlans',
};

export const SETUP_STEPS: Record<Role, readonly SetupStep[]> = {
  admin: [CREATE_CLASSES, ADD_BOOK, GENERATE_SLOTS, INVITE_STAFF],
  teacher: [CREATE_CLASSES, ADD_BOOK, PRINT_TAG, WRITE_PLAN],
  librarian: [CREATE_CLASSES, ADD_BOOK, PRINT_TAG],
};
