import type { CreateDebtorRequest } from '@dueleaf/domain';

import { insertDebtor } from './debtorRepository';
import { throwIdTaken } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';

export async function createDebtor(
  transaction: LenderTransaction,
  request: CreateDebtorRequest,
): Promise<string> {
  return (await insertDebtor(transaction, request)) ?? throwIdTaken(request.id);
}
