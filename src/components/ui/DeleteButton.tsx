import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage?: string;
  onDelete: () => void;
}

/** Calls `onDelete` after a confirmation. */
export function DeleteButton({ label, dialogTitle, dialogMessage, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDelete(): void {
    setIsDialogOpen(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        size="medium"
        variant="dangerLink"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="trash"
          tone="danger"
          title={dialogTitle}
          message={dialogMessage}
          onDismiss={() => setIsDialogOpen(false)}
        >
          <Button label={t('common.delete')} size="medium" variant="danger" onPress={confirmDelete} />
          <Button
            label={t('common.cancel')}
            size="medium"
            variant="secondary"
            onPress={() => setIsDialogOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
}
