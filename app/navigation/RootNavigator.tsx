import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccountStage } from '@/hooks/useAccountStage';
import { closeDialogs } from '@/stores/overlay.store';
import type { RootStackParamList } from '@/types/navigation.types';

import { ForgotPasswordScreen } from '../auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { SuspendedScreen } from '../auth/SuspendedScreen';
import { EditLostPetScreen } from '../lost-pet/EditLostPetScreen';
import { LostPetDetailScreen } from '../lost-pet/LostPetDetailScreen';
import { NewLostPetScreen } from '../lost-pet/NewLostPetScreen';
import { NewSightingScreen } from '../lost-pet/NewSightingScreen';
import { ModerationScreen } from '../moderation/ModerationScreen';
import { ReportAbuseScreen } from '../moderation/ReportAbuseScreen';
import { CityPickerScreen } from '../onboarding/CityPickerScreen';
import { LocationPermissionScreen } from '../onboarding/LocationPermissionScreen';
import { NotificationPermissionScreen } from '../onboarding/NotificationPermissionScreen';
import { AboutScreen } from '../profile/AboutScreen';
import { AlertPreferencesScreen } from '../profile/AlertPreferencesScreen';
import { BlockedUsersScreen } from '../profile/BlockedUsersScreen';
import { ChangePasswordScreen } from '../profile/ChangePasswordScreen';
import { CommunityRulesScreen } from '../profile/CommunityRulesScreen';
import { DeleteAccountScreen } from '../profile/DeleteAccountScreen';
import { EditNameScreen } from '../profile/EditNameScreen';
import { InboxScreen } from '../profile/InboxScreen';
import { MyReportsScreen } from '../profile/MyReportsScreen';
import { PrivacyScreen } from '../profile/PrivacyScreen';
import { AddToReportScreen } from '../report/AddToReportScreen';
import { EditReportScreen } from '../report/EditReportScreen';
import { HelpProofScreen } from '../report/HelpProofScreen';
import { NewReportScreen } from '../report/NewReportScreen';
import { PhotoViewerScreen } from '../report/PhotoViewerScreen';
import { ReportDetailScreen } from '../report/ReportDetailScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const stage = useAccountStage();
  const isMotionReduced = useReducedMotion();

  // Dialogs render outside the navigator, so they would outlive the screens of an ended session.
  useEffect(() => closeDialogs, [stage]);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {stage === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {stage === 'location' && (
        <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
      )}
      {stage === 'notifications' && (
        <Stack.Screen name="NotificationPermission" component={NotificationPermissionScreen} />
      )}
      {stage === 'active' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
          <Stack.Screen name="AddToReport" component={AddToReportScreen} />
          <Stack.Screen name="LostPetDetail" component={LostPetDetailScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="MyReports" component={MyReportsScreen} />
          <Stack.Screen name="AlertPreferences" component={AlertPreferencesScreen} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />

          {/* Not `presentation: 'modal'`, which on iOS would cover the app's dialogs and snackbar. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="NewReport" component={NewReportScreen} />
            <Stack.Screen name="EditReport" component={EditReportScreen} />
            <Stack.Screen name="HelpProof" component={HelpProofScreen} />
            <Stack.Screen name="NewLostPet" component={NewLostPetScreen} />
            <Stack.Screen name="EditLostPet" component={EditLostPetScreen} />
            <Stack.Screen name="NewSighting" component={NewSightingScreen} />
            <Stack.Screen name="ReportAbuse" component={ReportAbuseScreen} />
          </Stack.Group>
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
        </Stack.Group>
      )}
      {/* These open from several stages. `navigationKey` closes them when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="CityPicker" component={CityPickerScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
