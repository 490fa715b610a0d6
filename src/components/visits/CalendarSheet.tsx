import { type ComponentType, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarProps, DatePickerOptions } from '../../adapters/types';
import { useSetting } from '../../hooks/useRuntime';
import { ColorSchemeContext, useColors, useStyles } from '../../hooks/useTheme';
import { type Colors, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FullScreenModal } from '../ui/FullScreenModal';
import { Row } from '../ui/Row';
import { ScreenFooter } from '../ui/ScreenBody';
import { Touchable } from '../ui/Touchable';

interface CalendarSheetProps extends DatePickerOptions {
  Calendar: ComponentType<CalendarProps>;
  /** Receives null when the user cancels. */
  onClose: (day: Date | null) => void;
}

/**
 * A sheet of full width, which iOS's calendar needs on a 320 pt screen. That calendar also reports
 * a change of month as a new value, so a button applies the selection.
 */
export function CalendarSheet({ Calendar, value, maximumDate, onClose }: CalendarSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [day, setDay] = useState(value);
  const appearance = {
    locale: useSetting('language'),
    themeVariant: useContext(ColorSchemeContext),
    accentColor: useColors().primary,
  };
  const cancelSelection = () => onClose(null);

  return (
    <FullScreenModal onClose={cancelSelection}>
      <View style={styles.backdrop}>
        <Touchable label={t('common.close')} onPress={cancelSelection} style={styles.dismissArea} />
        <View style={styles.sheet}>
          <Row spread style={styles.header}>
            <AppText role="heading" variant="heading">
              {t('visits.filter.open')}
            </AppText>
            <Button label={t('common.cancel')} size="medium" variant="link" onPress={cancelSelection} />
          </Row>
          <View style={styles.calendar}>
            <Calendar {...appearance} value={day} maximumDate={maximumDate} onChange={setDay} />
          </View>
          <ScreenFooter>
            <Button label={t('visits.filter.apply')} onPress={() => onClose(day)} />
          </ScreenFooter>
        </View>
      </View>
    </FullScreenModal>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    dismissArea: { flex: 1 },
    sheet: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.card,
    },
    header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    calendar: { alignItems: 'center', paddingBottom: spacing.md },
  });
