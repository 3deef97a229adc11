import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import type { Format } from './formatting';

const ICONS: [Format, IconName][] = [
  ['heading', 'title'],
  ['bold', 'format-bold'],
  ['italic', 'format-italic'],
  ['link', 'link'],
  ['quote', 'format-quote'],
  ['bullets', 'format-list-bulleted'],
  ['numbers', 'format-list-numbered'],
  ['code', 'code'],
];

interface ToolbarProps {
  onFormat: (format: Format) => void;
  headings?: boolean;
  onAddImages?: () => unknown;
  canAddImages?: boolean;
}

export function Toolbar({ onFormat, headings, onAddImages, canAddImages }: ToolbarProps) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" aria-label={t('posts.composer.toolbar')} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.buttons}
      >
        {onAddImages && (
          <IconButton
            icon="add-photo-alternate"
            label={t('posts.composer.addImages')}
            disabled={!canAddImages}
            onPress={onAddImages}
          />
        )}
        {ICONS.filter(([format]) => headings || format !== 'heading').map(([format, icon]) => (
          <IconButton
            key={format}
            icon={icon}
            tone="supporting"
            label={t(`posts.composer.formats.${format}`)}
            onPress={() => onFormat(format)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.rule },
  buttons: { padding: space.xs },
});
