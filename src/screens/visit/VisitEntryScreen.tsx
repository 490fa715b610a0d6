import { BreakdownForm } from '../../components/entries/BreakdownForm';
import { ExpenseForm } from '../../components/entries/ExpenseForm';
import { LoanForm } from '../../components/entries/LoanForm';
import { MovementForm } from '../../components/entries/MovementForm';
import { RefillForm } from '../../components/entries/RefillForm';
import { EditableVisit } from '../../components/visit/EditableVisit';
import type { RootScreenProps } from '../../navigation/types';

const FORMS_BY_ENTRY_KIND = {
  refill: RefillForm,
  loan: LoanForm,
  expense: ExpenseForm,
  breakdown: BreakdownForm,
  movement: MovementForm,
};

export function VisitEntryScreen({ route }: RootScreenProps<'VisitEntry'>) {
  const { visitId, ...entryParams } = route.params;
  const EntryForm = FORMS_BY_ENTRY_KIND[entryParams.entryKind];
  return (
    <EditableVisit visitId={visitId}>
      {(detail) => <EntryForm detail={detail} {...entryParams} />}
    </EditableVisit>
  );
}
