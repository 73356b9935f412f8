import type { ReceiptSplit } from '../../model/receiptSplit';

export interface SplitProps {
  split: ReceiptSplit;
  onChange: (split: ReceiptSplit) => void;
}
