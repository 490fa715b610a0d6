import { useTranslation } from 'react-i18next';

import { SignatureImage } from './SignatureImage';
import { CardList } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const TILES_BY_STATUS = {
  unsigned: { icon: 'create', tone: 'primary' },
  signed: { icon: 'checkmark', tone: 'success' },
  cleared: { icon: 'create', tone: 'warning' },
} as const;

interface SignatureRowProps {
  /** Empty when the visit is unsigned. */
  svgPath: string;
  wasCleared: boolean;
  onPress: () => void;
}

export function SignatureRow({ svgPath, wasCleared, onPress }: SignatureRowProps) {
  const { t } = useTranslation();
  const unsignedStatus = wasCleared ? 'cleared' : 'unsigned';
  const status = svgPath ? 'signed' : unsignedStatus;

  return (
    <CardList>
      <ListRow
        title={t('receipt.signature.manager')}
        subtitle={t(`signature.status.${status}`)}
        leading={<IconTile {...TILES_BY_STATUS[status]} />}
        trailing={status === 'signed' && <SignatureImage svgPath={svgPath} width={64} strokeWidth={12} />}
        hasChevron
        onPress={onPress}
      />
    </CardList>
  );
}
