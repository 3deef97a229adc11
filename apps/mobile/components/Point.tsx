import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@investor-network/design-tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface PointProps {
  icon: IconName;
  tone?: ColorName;
  children: ReactNode;
}

/** One line of a short list of terms or promises. */
export function Point({ icon, tone = 'supporting', children }: PointProps) {
  return (
    <View style={[layout.row, layout.stack]}>
      <Icon name={icon} size="medium" tone={tone} />
      <Text variant="note" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}
