import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnProject } from '@investor-network/contract/projects';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { isUnreachable } from '@/services/api-error';
import { useDeleteProject } from '../use-delete-project';
import { ConflictSheet } from './ConflictSheet';
import { checkComplete, completeFieldsOf, FIELD_NAMES } from './project-form';
import { ProjectFields } from './ProjectFields';
import { ProjectPreview } from './ProjectPreview';
import { useEditor, type Editor } from './use-editor';
import { useProjectEdits } from './use-project-edits';

export function ProjectEditor({ id, stored }: { id: string; stored: OwnProject | undefined }) {
  const { t } = useTranslation();
  const editor = useEditor(id, stored);
  const { edit, isDraft } = editor;
  const [wantsPreview, setWantsPreview] = useState(false);
  const [postponed, setPostponed] = useState<OwnProject>();
  const askToDelete = useDeleteProject();

  const complete = completeFieldsOf(edit.form);
  if (wantsPreview && complete && !edit.conflict && !edit.isGone) {
    return (
      <ProjectPreview id={id} fields={complete} save={editor.send} onEdit={() => setWantsPreview(false)} />
    );
  }

  const preview = () => {
    editor.check();
    setWantsPreview(Boolean(complete));
  };
  const remove = isDraft && (stored || !edit.isSaved) && (
    <IconButton
      icon="delete-outline"
      label={t('common.delete')}
      onPress={() => askToDelete(stored ?? { id })}
    />
  );
  return (
    <Screen
      scroll
      header={
        <>
          <Header
            title={t(isDraft ? 'projects.editor.newTitle' : 'projects.editor.editTitle')}
            actions={remove}
          />
          {edit.isGone && <GoneBanner id={id} editor={editor} />}
          {edit.conflict && (
            <Banner
              icon="devices"
              message={t('projects.conflict.banner')}
              action={{ label: t('projects.conflict.review'), onPress: () => setPostponed(undefined) }}
            />
          )}
        </>
      }
      footer={
        <>
          <Progress editor={editor} />
          {isDraft ? (
            <Button label={t('projects.editor.preview')} onPress={preview} />
          ) : (
            <SaveChanges editor={editor} />
          )}
        </>
      }
    >
      <ProjectFields editor={editor} />
      {edit.conflict && edit.conflict !== postponed && (
        <ConflictSheet editor={editor} theirs={edit.conflict} onClose={() => setPostponed(edit.conflict)} />
      )}
    </Screen>
  );
}

/** One line over the button: which fields stand in the way, or else where the text is saved. */
function Progress({ editor: { edit, isDraft, isChecked, autosaveError } }: { editor: Editor }) {
  const { t } = useTranslation();
  const { errors } = checkComplete(edit.form);
  const fields = FIELD_NAMES.filter((name) => isChecked && errors[name]).map((name) =>
    t(`projects.fields.${name}`),
  );
  if (fields.length > 0) {
    return (
      <Text variant="caption" tone="danger" role="alert" centered>
        {t('projects.editor.fixFields', { fields: fields.join(', ') })}
      </Text>
    );
  }
  if (autosaveError && !isUnreachable(autosaveError)) return <ErrorBanner error={autosaveError} />;
  if (edit.isSaved && (edit.revision === null || !isDraft)) return null;
  const state = !isDraft ? 'listing' : edit.isSaved ? 'saved' : autosaveError ? 'offline' : 'waiting';
  return (
    <Text variant="caption" tone="faint" centered>
      {t(`projects.editor.saving.${state}`)}
    </Text>
  );
}

function SaveChanges({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useMutation({
    mutationFn: editor.send,
    onSuccess(isSaved) {
      if (!isSaved) return;
      toast.success(t('projects.editor.changesSaved'));
      navigation.goBack();
    },
  });
  const submit = () => (checkComplete(editor.edit.form).isValid ? save.mutate() : editor.check());
  return (
    <>
      <ErrorBanner error={save.error} onRetry={submit} />
      <Button label={t('projects.editor.saveChanges')} busy={save.isPending} onPress={submit} />
      {!editor.edit.isSaved && (
        <Button compact kind="quiet" label={t('projects.editor.discardChanges')} onPress={editor.discard} />
      )}
    </>
  );
}

function GoneBanner({ id, editor: { edit } }: { id: string; editor: Editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { edits } = useProjectEdits();
  const saveAsNew = async () => {
    const newId = randomUUID();
    await edits.keep(newId, { form: edit.form, revision: null, isDraft: true, isSaved: false });
    navigation.dispatch(StackActions.replace('EditProject', { id: newId }));
    await edits.keep(id, undefined);
  };
  const action = { label: t('projects.editor.saveAsNew'), onPress: () => saveAsNew().catch(toast.error) };
  return <Banner tone="danger" icon="error-outline" message={t('projects.editor.gone')} action={action} />;
}
