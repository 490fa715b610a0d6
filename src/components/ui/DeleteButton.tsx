import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence?: string;
  onDelete: () => void;
}

/** Calls `onDelete` after a confirmation. */
export function DeleteButton({ label, question, consequence, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  function confirmDelete(): void {
    setIsAsking(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        size="medium"
        variant="dangerLink"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          icon="trash"
          tone="danger"
          title={question}
          message={consequence}
          onDismiss={() => setIsAsking(false)}
        >
          <Button label={t('common.delete')} size="medium" variant="danger" onPress={confirmDelete} />
          <Button
            label={t('common.cancel')}
            size="medium"
            variant="secondary"
            onPress={() => setIsAsking(false)}
          />
        </Dialog>
      )}
    </>
  );
}
