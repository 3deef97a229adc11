import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { linkLabel } from '@investor-network/contract/links';
import type { Me } from '@investor-network/contract/members';
import { teamWith, type Listing } from '@investor-network/contract/projects';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { SampleMarker } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { isLargeText, layout } from '@/components/layout';
import { SectionLabel, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { openExternalLink } from '@/services/links';

export type Owner = Pick<Me, 'id' | 'displayName' | 'role' | 'avatarUrl' | 'isSample'>;

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export function Traction({ figures }: { figures: Listing['traction'] }) {
  const { t } = useTranslation();
  if (figures.length === 0) return null;
  return (
    <Section title={t('projects.listing.traction')}>
      <View style={styles.figures}>
        {figures.map(({ value, label }, position) => (
          <View key={position} accessible style={[layout.panel, styles.figure]}>
            <Text variant="headline">{value}</Text>
            <Text variant="caption" tone="faint">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

export function Needs({ needs }: { needs: Listing['needs'] }) {
  const { t } = useTranslation();
  if (needs.length === 0) return null;
  return (
    <Section title={t('projects.fields.needs')}>
      <View style={[layout.wrap, styles.needs]}>
        {needs.map((need) => (
          <View key={need} style={styles.need}>
            <Text variant="label">{labelOf('need', need)}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

function Person({ member, role }: { member: Pick<Owner, 'displayName' | 'avatarUrl'>; role: string }) {
  return (
    <>
      <Avatar member={member} size="medium" />
      <View style={layout.fill}>
        <Text variant="name">{member.displayName}</Text>
        {role !== '' && (
          <Text variant="caption" tone="faint">
            {role}
          </Text>
        )}
      </View>
    </>
  );
}

export function OwnerRow({ owner, role }: { owner: Owner; role?: string }) {
  return (
    <Touchable role="link" onPress={() => openPath(`/members/${owner.id}`)} style={[layout.row, styles.row]}>
      <Person member={owner} role={role || (owner.role ? labelOf('role', owner.role) : '')} />
      {owner.isSample && <SampleMarker />}
      <Icon name="chevron-right" size="medium" tone="faint" />
    </Touchable>
  );
}

export function Team({ owner, people }: { owner: Owner; people: Listing['team'] }) {
  const { t } = useTranslation();
  const { ownerRole, others } = teamWith(owner.displayName, people);
  return (
    <Section title={t('projects.fields.team')}>
      <OwnerRow owner={owner} role={ownerRole} />
      {others.map(({ name, role }, position) => (
        <View key={position} style={[layout.row, styles.row]}>
          <Person member={{ displayName: name, avatarUrl: null }} role={role} />
        </View>
      ))}
    </Section>
  );
}

export function Links({ links }: { links: string[] }) {
  const { t } = useTranslation();
  if (links.length === 0) return null;
  return (
    <Section title={t('projects.fields.links')}>
      <View>
        {[...new Set(links)].map((link) => (
          <Touchable
            key={link}
            role="link"
            onPress={() => openExternalLink(link)}
            style={[layout.row, styles.row]}
          >
            <Icon name="link" size="medium" tone="faint" />
            <Text tone="link" numberOfLines={1} style={layout.shrink}>
              {linkLabel(link)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  figures: { flexDirection: isLargeText ? 'column' : 'row', gap: space.sm },
  figure: { ...(!isLargeText && { flex: 1, minWidth: 0 }), gap: 2, padding: space.md },
  needs: { rowGap: space.sm },
  need: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  row: { minHeight: sizes.target, gap: space.md },
});
