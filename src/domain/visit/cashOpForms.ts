import { z } from 'zod/v3';

import { amountCentsSchema, noteSchema } from '../fieldSchemas';
import { findOnlyMachineId } from '../machine';
import { parseValidCents } from '../money';
import { sumCashOps } from '../settlement';
import type { CashOp, Machine } from '../types';
import type { Visit } from './types';

export const REFILL_TYPES = ['refill', 'advance'] as const;
export const FUNDING_SOURCES = ['venue', 'operator'] as const;
export const EXPENSE_CATEGORIES = ['fuel', 'parts', 'other'] as const;

type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
type CashOpInput = Omit<CashOp, 'id'>;

/** A refill needs a machine. An advance can name one, and has no funding source. */
export function createRefillFormSchema(machines: Machine[]) {
  return z
    .object({
      type: z.enum(REFILL_TYPES),
      // A draft can name a machine that has since left the visit.
      machineId: z
        .string()
        .nullable()
        .transform((machineId) => machines.find(({ id }) => id === machineId)?.id ?? null),
      amount: amountCentsSchema,
      fundingSource: z.enum(FUNDING_SOURCES),
    })
    .refine(({ type, machineId }) => type === 'advance' || machineId !== null, {
      path: ['machineId'],
      message: 'machineRequired',
    })
    .transform(({ type, machineId, amount, fundingSource }): CashOpInput => ({
      type,
      machineId,
      amountCents: amount,
      ...(type === 'refill' && { fundingSource }),
    }));
}

export const loanFormSchema = z
  .object({ amount: amountCentsSchema, note: noteSchema })
  .transform(({ amount, note }): CashOpInput => ({ type: 'loan', amountCents: amount, note }));

export const expenseFormSchema = z
  .object({
    category: z.enum(EXPENSE_CATEGORIES),
    amount: amountCentsSchema,
    note: noteSchema,
    photoId: z.string().nullable(),
  })
  .transform(({ amount, ...fields }): CashOpInput => ({ type: 'expense', amountCents: amount, ...fields }));

/** The venue's debt with the visit's loans, where loan `loanId` has the typed amount. Invalid text counts as 0. */
export function calculateDebtWithLoan(
  { snapshot, records }: Visit,
  loanId: string | undefined,
  amountText: string,
): number {
  const amountCents = parseValidCents(amountText) ?? 0;
  const otherCashOps = records.cashOps.filter(({ id }) => id !== loanId);
  return snapshot.oldResidualDebtCents + sumCashOps(otherCashOps, 'loan') + amountCents;
}

export function getExpenseCategory({ category }: CashOp): ExpenseCategory {
  return EXPENSE_CATEGORIES.find((knownCategory) => knownCategory === category) ?? 'other';
}

/** Change machines come first, because they take most refills. */
export function listRefillMachines(machines: Machine[]): Machine[] {
  return [...machines.filter(isChangeMachine), ...machines.filter((machine) => !isChangeMachine(machine))];
}

/** The only change machine, or else the only machine. */
export function findDefaultRefillMachineId(machines: Machine[]): string | null {
  return findOnlyMachineId(machines.filter(isChangeMachine)) ?? findOnlyMachineId(machines);
}

function isChangeMachine({ kind }: Machine): boolean {
  return kind === 'changeMachine';
}
