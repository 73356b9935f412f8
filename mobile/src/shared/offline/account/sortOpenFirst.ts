import { type Debt, isOpenStatus } from '@dueleaf/domain';

/** Keeps the order among the open debts and among the closed ones. */
export function sortOpenFirst(debts: readonly Debt[]): Debt[] {
  return [
    ...debts.filter(({ status }) => isOpenStatus(status)),
    ...debts.filter(({ status }) => !isOpenStatus(status)),
  ];
}
