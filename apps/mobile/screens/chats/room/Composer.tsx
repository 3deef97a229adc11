import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ENGINE_LIMITS } from '@investor-network/chat-engine/types';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { SendBox } from '@/components/SendBox';
import { Text } from '@/components/Text';
import { chooseFiles, PICTURE_GROUND, type PickedFile } from './files';
import { SubjectLabel } from './subject';
import { useComposer } from './use-composer';

interface PickedProps {
  file: PickedFile;
  isLocked: boolean;
  onRemove: () => void;
}

/** A sent file cannot be taken back, so it is shown first. */
function Picked({ file: { uri, name, mimeType }, isLocked, onRemove }: PickedProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.picked}>
      {['image/jpeg', 'image/png'].includes(mimeType) ? (
        <Image source={uri} accessibilityLabel={name} style={styles.thumbnail} />
      ) : (
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
      <IconButton
        icon="close"
        size="medium"
        label={t('chats.files.remove', { name })}
        disabled={isLocked}
        onPress={onRemove}
      />
    </View>
  );
}

export function Composer({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const composer = useComposer(roomId);
  const { subject, files } = composer;
  return (
    <SendBox
      sendsOnEnter
      label={t('chats.room.field')}
      sendLabel={t('chats.room.send')}
      limit={ENGINE_LIMITS.textLength}
      value={composer.text}
      readOnly={!composer.isLoaded}
      canSend={composer.canSend}
      onChange={composer.type}
      onSend={composer.send}
      leading={
        <IconButton
          icon="attach-file"
          size="medium"
          label={t('chats.files.attach')}
          onPress={() => chooseFiles(composer.addFiles)}
        />
      }
    >
      <ErrorBanner error={composer.error} />
      {subject.about && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <SubjectLabel subject={subject.about} />
          </View>
          <IconButton
            icon="close"
            size="medium"
            label={t('chats.room.removeSubject', { title: subject.about.title })}
            onPress={subject.drop}
          />
        </View>
      )}
      {files.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={layout.row}>
          {files.map((file) => (
            <Picked
              key={file.uri}
              file={file}
              isLocked={composer.isEncrypting}
              onRemove={() => composer.removeFile(file)}
            />
          ))}
        </ScrollView>
      )}
    </SendBox>
  );
}

const styles = StyleSheet.create({
  picked: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.box,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  thumbnail: { width: sizes.control, height: sizes.control, backgroundColor: PICTURE_GROUND },
  name: { maxWidth: 200, paddingLeft: space.md },
});
