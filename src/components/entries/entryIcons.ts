import type { EntryKind } from '../../domain/visit/records';
import type { IconName } from '../ui/Icon';

export const ICONS_BY_ENTRY_KIND: Record<EntryKind, IconName> = {
  refill: 'add-circle',
  loan: 'cash',
  expense: 'receipt',
  breakdown: 'construct',
  movement: 'move',
};
