import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROJECT_LIMITS } from '@investor-network/contract/project-fields';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { openMenu } from '@/components/prompts';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { choosePictures, pictureUri } from '../device-pictures';
import { fieldLabel } from '../field-words';
import type { Editor } from '../use-editor';

interface PicturesProps {
  label: string;
  addLabel: string;
  nameOf: (position: number) => string;
  ids: string[];
  max: number;
  pictureKey?: string;
  onChange: (change: (ids: string[]) => string[]) => void;
}

function Thumbnail({ id, pictureKey }: { id: string; pictureKey?: string }) {
  const { data: uri } = useQuery({
    queryKey: ['draft-image', id, pictureKey],
    queryFn: () => pictureUri(id, pictureKey),
    staleTime: Infinity,
  });
  return <Image source={uri} accessibilityLabel="" style={styles.image} />;
}

function Pictures({ label, addLabel, nameOf, ids, max, pictureKey, onChange }: PicturesProps) {
  const { t } = useTranslation();
  const picking = useMutation({
    mutationFn: () => choosePictures(max - ids.length),
    onSuccess: (added) => onChange((now) => [...now, ...added].slice(0, max)),
  });
  const showMenu = (id: string, position: number) => {
    const others = (now: string[]) => now.filter((other) => other !== id);
    openMenu({
      title: nameOf(position + 1),
      items: [
        position > 0 && {
          label: t('projects.editor.showFirst'),
          icon: 'first-page',
          onPress: () => onChange((now) => (now.includes(id) ? [id, ...others(now)] : now)),
        },
        {
          label: t('projects.editor.removePicture'),
          icon: 'delete-outline',
          danger: true,
          onPress: () => onChange(others),
        },
      ],
    });
  };
  return (
    <View style={styles.field}>
      <Text variant="label" tone="supporting">
        {label}
      </Text>
      <View style={[layout.wrap, styles.tiles]}>
        {ids.map((id, position) => (
          <Touchable
            key={id}
            aria-label={nameOf(position + 1)}
            onPress={() => showMenu(id, position)}
            style={styles.tile}
          >
            <Thumbnail id={id} pictureKey={pictureKey} />
          </Touchable>
        ))}
        {ids.length < max && (
          <Touchable aria-label={addLabel} onPress={() => picking.mutate()} style={[styles.tile, styles.add]}>
            <Icon name="add-photo-alternate" tone="supporting" />
          </Touchable>
        )}
      </View>
      <ErrorBanner error={picking.error} />
    </View>
  );
}

export function PictureFields({ editor: { form, change, stored } }: { editor: Editor }) {
  const { t } = useTranslation();
  return (
    <>
      <Pictures
        label={fieldLabel('logoId')}
        addLabel={t('projects.editor.addLogo')}
        nameOf={() => fieldLabel('logoId')}
        ids={form.logoId ? [form.logoId] : []}
        max={1}
        onChange={(edited) => change(({ logoId }) => ({ logoId: edited(logoId ? [logoId] : [])[0] ?? null }))}
      />
      <Pictures
        label={t('projects.editor.pictures', { count: PROJECT_LIMITS.images })}
        addLabel={t('projects.editor.addPictures')}
        nameOf={(position) => t('projects.editor.picture', { position })}
        ids={form.imageIds}
        max={PROJECT_LIMITS.images}
        pictureKey={stored?.pictureKey}
        onChange={(edited) => change(({ imageIds }) => ({ imageIds: edited(imageIds) }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tiles: { rowGap: space.sm },
  tile: {
    width: sizes.avatar.large,
    height: sizes.avatar.large,
    borderRadius: radii.box,
    overflow: 'hidden',
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  // The ground that the server gives a transparent picture.
  image: { flex: 1, backgroundColor: 'white' },
});
