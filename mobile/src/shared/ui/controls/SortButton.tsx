import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SquareButton } from './SquareButton';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { RowText } from '../lists/RowText';
import { BottomSheet } from '../overlays/BottomSheet';
import { useOverlay } from '../overlays/useOverlay';

interface SortButtonProps<Order> {
  orders: readonly Order[];
  value: Order;
  getLabel: (order: Order) => string;
  onChange: (order: Order) => void;
}

export function SortButton<Order extends string>({
  orders,
  value,
  getLabel,
  onChange,
}: SortButtonProps<Order>): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useOverlay();

  function selectOrder(order: Order): void {
    sheet.onClose();
    onChange(order);
  }

  return (
    <>
      <SquareButton
        icon="swap-vertical-outline"
        label={`${t('common.sortBy')}: ${getLabel(value)}`}
        onPress={openSheet}
      />
      <BottomSheet {...sheet} title={t('common.sortBy')}>
        {orders.map((order) => (
          <ListRow
            key={order}
            role="radio"
            aria-checked={order === value}
            onPress={() => selectOrder(order)}
          >
            <RowText title={getLabel(order)} />
            {order === value && <Icon name="checkmark" color="accentText" />}
          </ListRow>
        ))}
      </BottomSheet>
    </>
  );
}
