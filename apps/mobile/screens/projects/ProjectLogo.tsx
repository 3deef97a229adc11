import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { monogramOf } from '@investor-network/contract/project-card';
import { colors, fonts } from '@investor-network/design-tokens';
import { Text } from '@/components/Text';
import { serverUrl } from '@/services/http';

const SIDES = { small: 40, medium: 48, large: 56 };

interface ProjectLogoProps {
  project: { id: string; title: string; logoUrl?: string | null };
  size?: keyof typeof SIDES;
}

/** Decoration: the title stands beside it. A wide logo is shown whole, on white. */
export function ProjectLogo({ project, size = 'small' }: ProjectLogoProps) {
  const side = SIDES[size];
  const { letter, color } = monogramOf(project);
  const ground = project.logoUrl ? 'white' : colors[color];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: side, height: side, borderRadius: side / 5, backgroundColor: ground }]}
    >
      {project.logoUrl ? (
        <Image
          source={serverUrl(project.logoUrl)}
          recyclingKey={project.logoUrl}
          contentFit="contain"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          tone="page"
          maxFontSizeMultiplier={1}
          style={[styles.letter, { fontSize: side / 2, lineHeight: side * 0.7 }]}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  letter: { fontFamily: fonts.serifStrong },
});
