import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../navigation/types';
import { Button } from '../ui/Button';

export function DayReportLink() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('dayReport.title')}
      variant="link"
      size="medium"
      onPress={() => navigation.navigate('DayReport')}
    />
  );
}
