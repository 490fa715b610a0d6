import { useTranslation } from 'react-i18next';

import type { Totals } from '../../domain/types';
import { calculateSuggestedPaymentCents } from '../../domain/visit/closingForm';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function SuggestedPaymentButton({ totals, onPress }: { totals: Totals; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const suggestedCents = calculateSuggestedPaymentCents(totals);
  if (suggestedCents === 0) return null;

  const direction = suggestedCents < 0 ? 'toVenue' : 'fromVenue';
  return (
    <>
      <Button
        label={t(`totalCount.suggestion.${direction}`, { amount: formatMoney(Math.abs(suggestedCents)) })}
        icon="cash"
        size="medium"
        variant="success"
        onPress={onPress}
      />
      {totals.loansCents > 0 && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('totalCount.suggestion.loansExcluded', { amount: formatMoney(totals.loansCents) })}
        </AppText>
      )}
    </>
  );
}
