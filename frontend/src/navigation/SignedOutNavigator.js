import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasteInvitationScreen } from '../screens/account/PasteInvitationScreen';
import { ForgotPasswordScreen } from '../screens/signIn/ForgotPasswordScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { STACK_SCREEN_OPTIONS, ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="PasteInvitation" component={PasteInvitationScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
