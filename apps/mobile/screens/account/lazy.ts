export { AccountBackground } from './AccountBackground';
export { BlockedScreen } from './BlockedScreen';
export { ChangePasswordScreen } from './ChangePasswordScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { MemberScreen } from './MemberScreen';
export { NoticesScreen } from './NoticesScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { ProfileScreen } from './ProfileScreen';
