import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  Help: undefined;
  Leaderboard: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string } | undefined;
  ResetPassword: { email: string };
  Suspended: undefined;
  LocationPermission: undefined;
  NotificationPermission: undefined;
  CityPicker: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewReport: undefined;
  EditReport: { reportId: string };
  AddToReport: { reportId: string };
  ReportDetail: { reportId: string };
  HelpProof: { reportId: string };
  PhotoViewer: { photos: { id: string; url: string; thumbnail_url: string }[]; index: number };
  NewLostPet: undefined;
  EditLostPet: { lostPetId: string };
  LostPetDetail: { lostPetId: string };
  NewSighting: { lostPetId: string };
  Inbox: undefined;
  MyReports: undefined;
  AlertPreferences: undefined;
  EditName: undefined;
  BlockedUsers: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
  ReportAbuse: {
    targetType: 'report' | 'note' | 'lost_pet' | 'sighting' | 'user';
    targetId: string;
  };
  Moderation: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
