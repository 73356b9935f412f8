import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { ProgressBar } from '../../../../shared/ui/feedback/ProgressBar';
import { IconTile } from '../../../../shared/ui/IconTile';
import { LargeAmount } from '../../../../shared/ui/LargeAmount';
import { RowText } from '../../../../shared/ui/lists/RowText';
import { Column, Row } from '../../../../shared/ui/Stack';
import { type DebtGroup, getGroupProgress } from '../../model/debtGroups';
import { formatGroupProgress } from '../../model/groupTexts';

export function GroupProgressCard({ group }: { group: DebtGroup }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { paidCount, debtCount, outstanding } = getGroupProgress(group);
  const progressText = formatGroupProgress(group, t);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="people-outline" size={44} />
        <RowText title={group.title} caption={progressText} />
      </Row>
      {debtCount > 0 && <ProgressBar label={progressText} fraction={paidCount / debtCount} />}
      <Column>
        <AppText variant="label" color="secondaryText">
          {t(outstanding.length > 0 ? 'splits.group.outstanding' : 'splits.group.settled')}
        </AppText>
        {outstanding.map(({ amountMinor, currency }) => (
          <LargeAmount
            key={currency}
            color="accentText"
            text={formatMoney(amountMinor, currency)}
          />
        ))}
      </Column>
    </Card>
  );
}
