import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarProps } from '../../src/adapters/types';

const INPUT_PATTERN = 'yyyy-MM-dd';

export function BrowserCalendar({ value, maximumDate, themeVariant, onChange }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={format(value, INPUT_PATTERN)}
      max={format(maximumDate, INPUT_PATTERN)}
      required
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      style={{ colorScheme: themeVariant, font: '20px system-ui', padding: 12 }}
    />
  );
}
