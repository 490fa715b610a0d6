import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignaturePad } from './SignaturePad';
import type { Statement } from '../../domain/statement';
import { joinCaption } from '../../domain/text';
import { buildSettlementInput, type ClosingInput } from '../../domain/visit/closing';
import { isPathFull, serializeFigures } from '../../domain/visit/signature';
import type { Visit } from '../../domain/visit/types';
import { spacing } from '../../theme';
import { ReceiptReading } from '../receipt/ReceiptReading';
import { StatementSummary } from '../statement/StatementSummary';
import { Button } from '../ui/Button';
import { CardFlatList } from '../ui/CardFlatList';
import { FullScreenModal } from '../ui/FullScreenModal';
import { InlineAlert } from '../ui/InlineAlert';
import { Row } from '../ui/Row';
import { ModalScreen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenBody';
import { SectionHeader } from '../ui/SectionHeader';

interface FiguresProps {
  visit: Visit;
  closing: ClosingInput;
  statement: Statement;
}

interface SignatureModalProps extends FiguresProps {
  /** `svgPath` is empty when the pad is. */
  onSave: (svgPath: string) => void;
  onClose: () => void;
}

/** A modal and not a stack screen, so that iOS's swipe back cannot take over a stroke. */
export function SignatureModal({ visit, closing, statement, onSave, onClose }: SignatureModalProps) {
  const { t } = useTranslation();
  const figures = useMemo(() => serializeFigures(visit, closing), [visit, closing]);
  const savedPath = closing.signatureSvgPath ?? '';
  const [svgPath, setSvgPath] = useState(savedPath);
  const [signedFigures, setSignedFigures] = useState(figures);
  const [noticeType, setNoticeType] = useState<'cleared' | 'unsaved' | null>(null);
  const visibleNoticeType = isPathFull(svgPath) ? 'full' : noticeType;
  const { name, managerName } = visit.snapshot.venue;

  // A sync can change the figures while the manager is signing.
  if (figures !== signedFigures) {
    setSignedFigures(figures);
    setSvgPath('');
    if (svgPath) setNoticeType('cleared');
  }

  // Only Clear discards a signature. Android's back gesture can be a stroke that missed the pad.
  function requestClose(): void {
    if (svgPath && svgPath !== savedPath) setNoticeType('unsaved');
    else onClose();
  }

  function clearPad(): void {
    setSvgPath('');
    setNoticeType(null);
  }

  return (
    <FullScreenModal onClose={requestClose}>
      <ModalScreen
        title={t('receipt.signature.manager')}
        subtitle={joinCaption(managerName, name)}
        onClose={requestClose}
      >
        <Figures visit={visit} closing={closing} statement={statement} />
        <ScreenFooter>
          {visibleNoticeType && (
            <InlineAlert tone="warning" message={t(`signature.notice.${visibleNoticeType}`)} />
          )}
          <SignaturePad svgPath={svgPath} onChange={setSvgPath} />
          <Row style={styles.actions}>
            <Button
              label={t('signature.clear')}
              icon="refresh"
              variant="secondary"
              onPress={clearPad}
              style={styles.button}
            />
            <Button label={t('common.save')} onPress={() => onSave(svgPath)} style={styles.button} />
          </Row>
        </ScreenFooter>
      </ModalScreen>
    </FullScreenModal>
  );
}

/** Memoized, because the modal renders again for each point of a stroke. */
const Figures = memo(function Figures({ visit, closing, statement }: FiguresProps) {
  const { t } = useTranslation();
  const { readings } = buildSettlementInput(visit, closing);
  return (
    <CardFlatList
      header={
        <>
          <StatementSummary statement={statement} snapshot={visit.snapshot} />
          {readings.length > 0 && <SectionHeader title={t('receipt.readings.title')} />}
        </>
      }
      items={readings}
      getKey={({ id }) => id}
      renderRow={(reading) => <ReceiptReading reading={reading} snapshot={visit.snapshot} />}
    />
  );
});

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  button: { flex: 1 },
});
