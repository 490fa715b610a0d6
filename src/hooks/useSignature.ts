import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ClosingForm } from './usePaymentLines';
import { useRuntime } from './useRuntime';
import type { ClosingInput } from '../domain/visit/closing';
import { serializeFigures } from '../domain/visit/signature';
import type { Visit } from '../domain/visit/types';

/** Keeps the signature in the form, and deletes it once `closing` no longer has the signed figures. */
export function useSignature(visit: Visit, { control, setValue }: ClosingForm, closing: ClosingInput) {
  const { adapters } = useRuntime();
  const [isSigning, setIsSigning] = useState(false);
  const [signature, wasCleared] = useWatch({ control, name: ['signature', 'wasSignatureCleared'] });
  const isOutdated = signature !== null && signature.signedFigures !== serializeFigures(visit, closing);

  useEffect(() => {
    if (!isOutdated) return;
    setValue('wasSignatureCleared', true);
    setValue('signature', null);
    adapters.playHaptic('warning');
  }, [isOutdated, setValue, adapters]);

  /** An empty `svgPath` deletes the signature. */
  function saveSignature(svgPath: string): void {
    setValue('signature', svgPath ? { svgPath, signedFigures: serializeFigures(visit, closing) } : null);
    setValue('wasSignatureCleared', false);
    setIsSigning(false);
    if (svgPath) adapters.playHaptic('success');
  }

  return {
    svgPath: closing.signatureSvgPath ?? '',
    wasCleared,
    isSigning,
    startSigning: () => setIsSigning(true),
    cancelSigning: () => setIsSigning(false),
    saveSignature,
  };
}
