import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Me, Profile } from '@investor-network/contract/members';
import { space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { SampleMarker } from '@/components/Badge';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';

/** The top of a profile. */
export function Identity({ member, children }: { member: Me | Profile; children?: ReactNode }) {
  return (
    <View style={styles.identity}>
      <Avatar member={member} size="large" />
      <View style={[layout.fill, layout.tight]}>
        <Text variant="figure" heading={2}>
          {member.displayName}
        </Text>
        <View style={layout.wrap}>
          <Text tone="supporting">{member.role && labelOf('role', member.role)}</Text>
          {member.isSample && <SampleMarker />}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg } });
