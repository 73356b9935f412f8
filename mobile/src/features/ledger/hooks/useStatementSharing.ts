import {
  type Debt,
  type Debtor,
  getLanguageOfLocale,
  isEligibleForStatement,
  isOnStatement,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../shared/api/useServerConfig';
import { selectDebtsOfDebtor, selectUser } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useServices } from '../../../shared/services/useServices';
import { useAppSelector } from '../../../shared/store/storeHooks';

export interface StatementSharing {
  /** False until the server has issued the debtor's `statementToken`. */
  hasLink: boolean;
  listedCount: number;
  /** The debts that the statement would list once they are shared. */
  undisclosedDebts: Debt[];
  shareStatement: (addedDebts: Debt[]) => void;
}

export function useStatementSharing(debtor: Debtor): StatementSharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const submitWrite = useSubmitWrite();
  const publicUrl = useServerConfig()?.publicUrl;
  const { locale } = useAppSelector(selectUser);
  const { now } = useRuleContext()();
  const debts = useAppSelector((state) => selectDebtsOfDebtor(state, debtor.id));

  async function openShareSheet(addedDebts: Debt[]): Promise<void> {
    const text = t('debtors.statement.text', {
      lng: debtor.language ?? getLanguageOfLocale(locale),
      name: debtor.name,
      link: `${publicUrl}/s/${debtor.statementToken}`,
    });

    if (await sharing.shareText(text)) {
      const expected = { debtorId: debtor.id };
      addedDebts.forEach(({ id }) => submitWrite({ type: 'shareDebt', recordId: id, expected }));
    }
  }

  return {
    hasLink: Boolean(publicUrl && debtor.statementToken),
    listedCount: debts.filter((debt) => isOnStatement(debt, now)).length,
    undisclosedDebts: debts.filter(
      (debt) => isEligibleForStatement(debt, now) && !isOnStatement(debt, now),
    ),
    shareStatement: (addedDebts) => void openShareSheet(addedDebts),
  };
}
