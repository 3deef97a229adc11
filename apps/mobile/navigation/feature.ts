import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { Me, Profile } from '@investor-network/contract/members';
import type { ReportForm } from '@investor-network/contract/safety';
import type { IconName } from '@/components/Icon';
import type { ScreenProps, StackParams, TabParams, TabProps } from './routes';

/** Who can open a screen. A `newcomer` has signed in but not finished onboarding. */
export type Audience = 'guest' | 'newcomer' | 'member';

export interface ScreenEntry<Props = never> {
  component: ComponentType<Props>;
  /** Its link, such as `posts/:id`. Other parameters go into the query string. */
  path: string;
  /** `member` unless given. */
  audience?: Audience | 'signedIn' | 'anyone';
}

export interface TabEntry<Props = never> {
  component: ComponentType<Props>;
  path: string;
  label: ParseKeys;
  icon: IconName;
  /** Lowest first, and the lowest is home. */
  order: number;
  isShownTo?: (me: Me) => boolean;
  /** A hook that gives the count on the tab. */
  useBadge?: () => number;
}

export interface ComposeEntry {
  label: ParseKeys;
  hint: ParseKeys;
  icon: IconName;
  /** The link of the screen that it opens, such as `/posts/new`. */
  path: string;
}

/** Parts of shared screens that a feature can fill, with the props that its component gets. */
export interface SlotProps {
  /** Mounted over every screen while a member is signed in: listeners, a call's ring. */
  background: object;
  /** The right end of every tab's header. */
  headerActions: object;
  /** Above the rows of the feed's For you page. */
  forYouTop: object;
  /** Buttons on another member's profile. */
  memberActions: { member: Profile };
  /** What matters most about any member, straight under their name. */
  memberHighlights: { member: Profile };
  /** Whole sections at the end of any member's profile. */
  memberSections: { member: Profile };
  /** Rows of Profile, by section. */
  settingsActivity: object;
  settingsAccount: object;
  settingsPrivacy: object;
  /** Whole sections of Profile, above Sign out. */
  settingsSections: object;
  /** The body of the Report sheet. As a slot it keeps the form's libraries out of the web's first load. */
  reportSheet: { target: Omit<ReportForm, 'reason'> };
  /** Rows of the Moderation tab's Tools page. */
  moderatorTools: object;
}

/** All that a feature adds to the app. */
export interface Feature {
  screens?: { [Name in keyof StackParams]?: ScreenEntry<ScreenProps<Name>> };
  tabs?: { [Name in keyof TabParams]?: TabEntry<TabProps<Name>> };
  compose?: ComposeEntry[];
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
}
