import type {
  Attachment,
  DebtFields,
  Debtor,
  DebtStatus,
  PaymentMethod,
  ProFeature,
} from '@dueleaf/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PaywallReason = ProFeature | 'debtLimit' | 'upgrade';

export type DebtFilter = DebtStatus | 'all' | 'attention' | 'overdue';

export type TabParams = {
  Home: undefined;
  Debts: { filter: DebtFilter } | undefined;
  Debtors: undefined;
  Activity: undefined;
  Settings: undefined;
};

/** An editor's `refusedKey` is the idempotency key of the refused write that it corrects. */
export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  NewPassword: { email: string };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DebtDetail: { debtId: string };
  DebtEditor: { debtId?: string; debtorId?: string; refusedKey?: string };
  ImageViewer: Pick<Attachment, 'id' | 'fileName' | 'mimeType' | 'sizeBytes'>;
  DebtorDetail: { debtorId: string };
  DebtorEditor: {
    debtorId?: string;
    refusedKey?: string;
    /** The screen that receives the id of a new debtor as its `debtorId`. */
    returnScreen?: 'DebtEditor' | 'SeriesEditor' | 'Split';
    initialName?: string;
  };
  Split: {
    startsWithScan?: boolean;
    refusedKey?: string;
    debtorId?: string;
    editedDraft?: DebtFields;
  };
  /** `newDebtor` is set if the split creates the debtor. */
  DraftEditor: { fields: DebtFields; newDebtor?: Debtor };
  Group: { batchId: string };
  SeriesList: undefined;
  SeriesEditor: { seriesId?: string; debtorId?: string; refusedKey?: string };
  /** After a purchase, the paywall goes back, or on to the editor if `nextEditorParams` is set. */
  Paywall: { reason: PaywallReason; nextEditorParams?: { debtorId?: string } };
  Import: { refusedKey?: string };
  /** Without `importedDebtIds`, it offers every debt that has no automatic reminders. */
  StartReminders: { importedDebtIds?: string[] };
  UnsentChanges: undefined;
  PaymentMethods: undefined;
  PaymentMethodEditor: Pick<PaymentMethod, 'type'> & { refusedKey?: string };
  NameEditor: { refusedKey?: string } | undefined;
  AccountEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackParams {}
  }
}
