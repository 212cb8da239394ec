import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useAppStores } from '../context/AppStateContext';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { DeleteDataScreen } from '../screens/account/DeleteDataScreen';
import { ChargeDetailScreen } from '../screens/charges/ChargeDetailScreen';
import { ChargesScreen } from '../screens/charges/ChargesScreen';
import { ExpenseDetailScreen } from '../screens/expenses/ExpenseDetailScreen';
import { ExpenseYearScreen } from '../screens/expenses/ExpenseYearScreen';
import { HowToPayScreen } from '../screens/howToPay/HowToPayScreen';
import { IncidentDetailScreen } from '../screens/incidents/IncidentDetailScreen';
import { NewIncidentScreen } from '../screens/incidents/NewIncidentScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { NotificationDetailScreen } from '../screens/notifications/NotificationDetailScreen';
import { PushController } from '../screens/notifications/PushController';
import { PaymentDetailScreen } from '../screens/payments/PaymentDetailScreen';
import { StatementScreen } from '../screens/statement/StatementScreen';
import { TabNavigator } from './TabNavigator';
import { STACK_SCREEN_OPTIONS, ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

/** The params that openTab left on the Tabs route would take precedence over its saved state. */
function removeTabRequest(navigationState) {
  const [tabsRoute, ...stackRoutes] = navigationState.routes;
  return { ...navigationState, routes: [{ ...tabsRoute, params: undefined }, ...stackRoutes] };
}

export function ResidentNavigator() {
  const { session, sessionStore } = useAppStores();
  const [savedRoute] = useState(() => sessionStore.getState().savedRoute);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    session.setCurrentRoute(savedRoute);
    if (savedRoute) sessionStore.updateState({ savedRoute: null });
  }, [savedRoute, session, sessionStore]);

  useLocaleSync();

  return (
    <ThemedNavigationContainer
      initialState={savedRoute ? removeTabRequest(savedRoute) : undefined}
      onStateChange={session.setCurrentRoute}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Charges" component={ChargesScreen} />
        <Stack.Screen name="ChargeDetail" component={ChargeDetailScreen} />
        <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
        <Stack.Screen name="HowToPay" component={HowToPayScreen} />
        <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
        <Stack.Screen name="ExpenseYear" component={ExpenseYearScreen} />
        <Stack.Screen name="NewIncident" component={NewIncidentScreen} />
        <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="NotificationDetail" component={NotificationDetailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      </Stack.Navigator>
      {isReady && <PushController />}
    </ThemedNavigationContainer>
  );
}
