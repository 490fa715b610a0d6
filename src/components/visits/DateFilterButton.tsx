import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSheet } from './CalendarSheet';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { IconButton } from '../ui/IconButton';

interface DateFilterButtonProps {
  today: Date;
  selectedDay: Date | null;
  onSelect: (day: Date) => void;
}

export function DateFilterButton({ today, selectedDay, onSelect }: DateFilterButtonProps) {
  const { t } = useTranslation();
  const { datePicker } = useRuntime().adapters;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = { value: selectedDay ?? today, maximumDate: endOfDay(today) };

  function closePicker(day: Date | null): void {
    setIsSheetOpen(false);
    if (day) onSelect(day);
  }

  const openPicker = useAction(async () => {
    if (datePicker.type === 'dialog') closePicker(await datePicker.pickDate(options));
    else setIsSheetOpen(true);
  }).run;

  return (
    <>
      <IconButton
        icon={selectedDay ? 'calendar' : 'calendar-outline'}
        iconSize={26}
        tone="primary"
        label={t('visits.filter.open')}
        onPress={openPicker}
      />
      {isSheetOpen && datePicker.type === 'inline' && (
        <CalendarSheet {...options} Calendar={datePicker.Calendar} onClose={closePicker} />
      )}
    </>
  );
}
