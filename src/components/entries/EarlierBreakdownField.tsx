import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../domain/text';
import type { BreakdownFormValues, EarlierBreakdown } from '../../domain/visit/breakdownForm';
import { useFormatter } from '../../hooks/useFormatter';
import { CardList } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';

interface EarlierBreakdownFieldProps<Output> {
  control: Control<BreakdownFormValues, unknown, Output>;
  /** Those of the selected machine. */
  breakdowns: EarlierBreakdown[];
}

/** Chooses between marking an earlier breakdown fixed and reporting a new one. */
export function EarlierBreakdownField<Output>({ control, breakdowns }: EarlierBreakdownFieldProps<Output>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { value, onChange } = useController({ control, name: 'fixedBreakdownId' }).field;

  return (
    <Field label={t('entries.breakdown.choice')}>
      <CardList>
        {breakdowns.map(({ id, description, reportedAt }) => (
          <ListRow
            key={id}
            title={t('entries.breakdown.markFixed')}
            subtitle={joinCaption(
              description,
              t('entries.breakdown.reported', { date: formatDate(reportedAt, 'day') }),
            )}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <ListRow
          title={t('entries.breakdown.reportNew')}
          isSelected={!breakdowns.some(({ id }) => id === value)}
          onPress={() => onChange(null)}
        />
      </CardList>
    </Field>
  );
}
