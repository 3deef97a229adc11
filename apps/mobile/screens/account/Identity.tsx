import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { linkLabel } from '@investor-network/contract/links';
import type { Me, Profile } from '@investor-network/contract/members';
import { sizes, space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { SampleMarker } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { LinkedText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { labelOf } from '@/i18n/vocabulary';
import { openExternalLink } from '@/services/links';

function ProfileLink({ link }: { link: string }) {
  return (
    <Touchable role="link" onPress={() => openExternalLink(link)} style={styles.link}>
      <Icon name="link" size="small" tone="link" />
      <Text variant="label" tone="link" numberOfLines={1} style={layout.shrink}>
        {linkLabel(link)}
      </Text>
    </Touchable>
  );
}

/** The top of a profile. */
export function Identity({ member, children }: { member: Me | Profile; children?: ReactNode }) {
  const { displayName, role, firm, about, links, isSample } = member;
  return (
    <View style={styles.identity}>
      <Avatar member={member} size="large" />
      <View style={[layout.tight, styles.lines]}>
        <Text variant="figure" heading={2} centered>
          {displayName}
        </Text>
        <Text tone="supporting" centered>
          {[role && labelOf('role', role), firm].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isSample && (
        <View>
          <SampleMarker />
        </View>
      )}
      {about && <LinkedText text={about} variant="excerpt" centered style={styles.lines} />}
      {links.length > 0 && (
        <View style={[styles.links, styles.lines]}>
          {links.map((link) => (
            <ProfileLink key={link} link={link} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm },
  lines: { alignSelf: 'stretch' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    maxWidth: '100%',
  },
});
