import { z } from 'zod';

import { unwrapResult } from '../../../shared/api/requestResult';
import { sendApiRequest } from '../../../shared/api/sendApiRequest';
import { selectLocalDate } from '../../../shared/offline/account/accountSelectors';
import type { AppThunk } from '../../../shared/store/rootState';

/** Fetches the record of a debtor, or of their debt `debtId`, and shares it as a PDF. */
export function shareRecord(debtorId: string, debtId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const result = await dispatch(
      sendApiRequest<string>({
        url: `/debtors/${debtorId}/record`,
        params: { debtId },
        responseType: 'text',
        // Distinguishes the record from a captive portal's page.
        responseSchema: z.string().includes('Dueleaf'),
      }),
    );

    const baseName = `dueleaf-record-${selectLocalDate(getState())}`;
    const file = await services.pdfPrinter.printToFile(unwrapResult(result), baseName);
    await services.sharing.shareFile(file);
  };
}
