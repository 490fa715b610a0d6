import type { TFunction } from 'i18next';

import { MachineTile } from './MachineTile';
import { joinCaption } from '../../domain/text';
import type { Machine } from '../../domain/types';
import type { ListRowContent } from '../ui/ListRow';

export function getMachineRowContent(t: TFunction, { code, kind, serial }: Machine): ListRowContent {
  return {
    title: code,
    subtitle: joinCaption(t(`machine.kind.${kind}`), serial),
    leading: <MachineTile kind={kind} />,
  };
}
