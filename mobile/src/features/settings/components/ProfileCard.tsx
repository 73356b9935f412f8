import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Avatar } from '../../../shared/ui/Avatar';
import { Badge } from '../../../shared/ui/Badge';
import { Card } from '../../../shared/ui/Card';
import { RowText } from '../../../shared/ui/lists/RowText';
import { Row } from '../../../shared/ui/Stack';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, plan } = useAppSelector(selectUser);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} size={56} />
        <RowText title={displayName} subtitle={email}>
          <Badge tone={plan === 'pro' ? 'accent' : 'neutral'} label={t(`plans.names.${plan}`)} />
        </RowText>
      </Row>
    </Card>
  );
}
