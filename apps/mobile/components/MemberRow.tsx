import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberSummary } from '@investor-network/contract/members';
import { sizes } from '@investor-network/design-tokens';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { Avatar } from './Avatar';
import { SampleMarker } from './Badge';
import { isLargeText, layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The member behind a project or a deal. It opens their profile; `children` stand at its right. */
export function MemberRow({ member, children }: { member: MemberSummary; children?: ReactNode }) {
  return (
    <View style={layout.rowOrStack}>
      <Touchable
        role="link"
        onPress={() => openPath(`/members/${member.id}`)}
        style={[!isLargeText && layout.fill, layout.row, layout.stack, styles.target]}
      >
        <Avatar member={member} size="medium" />
        <View style={layout.shrink}>
          <Text variant="name" numberOfLines={1}>
            {member.displayName}
          </Text>
          <View style={layout.wrap}>
            <Text variant="caption" tone="faint">
              {labelOf('role', member.role)}
            </Text>
            {member.isSample && <SampleMarker />}
          </View>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ target: { minHeight: sizes.target } });
