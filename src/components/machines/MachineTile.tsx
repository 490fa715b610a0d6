import type { MachineKind } from '../../domain/types';
import { IconTile } from '../ui/IconTile';

const TILES_BY_KIND = {
  slot: { icon: 'dice', tone: 'primary' },
  vlt: { icon: 'tv', tone: 'accent' },
  changeMachine: { icon: 'swap-horizontal', tone: 'warning' },
} as const;

export function MachineTile({ kind }: { kind: MachineKind }) {
  return <IconTile {...TILES_BY_KIND[kind]} />;
}
