import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { MainTabs } from './MainTabs';
import { ImageViewerScreen } from '../../features/attachments/screens/ImageViewerScreen';
import { ForgotPasswordScreen } from '../../features/auth/screens/ForgotPasswordScreen';
import { NewPasswordScreen } from '../../features/auth/screens/NewPasswordScreen';
import { SignInScreen } from '../../features/auth/screens/SignInScreen';
import { SignUpScreen } from '../../features/auth/screens/SignUpScreen';
import { WelcomeScreen } from '../../features/auth/screens/WelcomeScreen';
import { DebtorEditorScreen } from '../../features/debtors/screens/DebtorEditorScreen';
import { DebtDetailScreen } from '../../features/debts/screens/DebtDetailScreen';
import { DebtEditorScreen } from '../../features/debts/screens/DebtEditorScreen';
import { GroupScreen } from '../../features/debts/screens/GroupScreen';
import { ImportScreen } from '../../features/imports/screens/ImportScreen';
import { StartRemindersScreen } from '../../features/imports/screens/StartRemindersScreen';
import { DebtorDetailScreen } from '../../features/ledger/screens/DebtorDetailScreen';
import { PaymentMethodEditorScreen } from '../../features/paymentMethods/screens/PaymentMethodEditorScreen';
import { PaymentMethodsScreen } from '../../features/paymentMethods/screens/PaymentMethodsScreen';
import { PaywallScreen } from '../../features/plans/screens/PaywallScreen';
import { SeriesEditorScreen } from '../../features/series/screens/SeriesEditorScreen';
import { SeriesListScreen } from '../../features/series/screens/SeriesListScreen';
import { AccountEmailScreen } from '../../features/settings/screens/AccountEmailScreen';
import { ChangePasswordScreen } from '../../features/settings/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../features/settings/screens/DeleteAccountScreen';
import { NameEditorScreen } from '../../features/settings/screens/NameEditorScreen';
import { DraftEditorScreen } from '../../features/splits/screens/DraftEditorScreen';
import { SplitScreen } from '../../features/splits/screens/SplitScreen';
import { UnsentChangesScreen } from '../../features/sync/screens/UnsentChangesScreen';
import type { StackParams } from '../../shared/navigation/routeParams';
import { useTheme } from '../../shared/theme/theme';

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const animation = useTheme().isMotionReduced ? 'none' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="DebtDetail" component={DebtDetailScreen} />
          <Stack.Screen name="DebtEditor" component={DebtEditorScreen} />
          <Stack.Screen name="DebtorDetail" component={DebtorDetailScreen} />
          <Stack.Screen name="DebtorEditor" component={DebtorEditorScreen} />
          <Stack.Screen name="SeriesList" component={SeriesListScreen} />
          <Stack.Screen name="SeriesEditor" component={SeriesEditorScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="StartReminders" component={StartRemindersScreen} />
          <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
          <Stack.Screen name="NameEditor" component={NameEditorScreen} />
          <Stack.Screen name="AccountEmail" component={AccountEmailScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
          <Stack.Screen name="Group" component={GroupScreen} />
          <Stack.Screen name="Split" component={SplitScreen} />
          <Stack.Screen name="DraftEditor" component={DraftEditorScreen} />
          <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
          <Stack.Screen name="PaymentMethodEditor" component={PaymentMethodEditorScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
