export { AccountBackground } from './AccountBackground';
export { BlockedScreen } from './BlockedScreen';
export { ChangePasswordScreen } from './ChangePasswordScreen';
export { EditProfileScreen } from './EditProfileScreen';
export { MemberScreen } from './MemberScreen';
export { OnboardingScreen } from './OnboardingScreen';
export { ProfileScreen } from './ProfileScreen';
