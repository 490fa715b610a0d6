import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryActions, EntryFormProps } from '../../hooks/useEntryForm';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { LeaveDialog } from '../ui/LeaveDialog';
import { StackScreen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';

interface EntryFormFrameProps extends EntryFormProps {
  actions: EntryActions;
  /** What else deleting the entry does. */
  deleteConsequence?: string;
  canSave?: boolean;
  canDelete?: boolean;
}

/** The header, Save and Delete around the fields of an entry form. */
export function EntryFormFrame({
  detail,
  entryKind,
  recordId,
  actions,
  deleteConsequence,
  canSave = true,
  canDelete = recordId !== undefined,
  children,
}: PropsWithChildren<EntryFormFrameProps>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t(`entries.kind.${entryKind}`)} subtitle={detail.visit.snapshot.venue.name}>
      <ScreenBody
        footer={canSave && <Button label={t('common.save')} icon="checkmark" onPress={actions.saveEntry} />}
      >
        {children}
        {canDelete && (
          <DeleteButton
            label={t('entries.delete.action')}
            dialogTitle={t('entries.delete.title')}
            dialogMessage={deleteConsequence}
            onDelete={actions.deleteEntry}
          />
        )}
      </ScreenBody>
      <LeaveDialog guard={actions.leaveGuard} />
    </StackScreen>
  );
}
