import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FIELD_NAMES } from '@investor-network/contract/project-fields';
import type { OwnProject } from '@investor-network/contract/projects';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { ConflictSheet } from '@/components/form/ConflictSheet';
import { RestoredNotice } from '@/components/form/RestoredNotice';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { isUnreachable } from '@/services/api-error';
import { useDeleteProject } from '../use-delete-project';
import { devicePicturesIn } from './device-pictures';
import { isSaved, newEdit, theirFormOf } from './edit';
import { fieldInWords, fieldLabel, fieldLabels } from './field-words';
import { ProjectFields } from './fields/ProjectFields';
import { LaterChanges } from './LaterChanges';
import { publishableFieldsOf } from './project-form';
import { ProjectPreview } from './ProjectPreview';
import { useEditor, type Editor } from './use-editor';
import { useProjectEdits } from './use-project-edits';

interface EditorProps {
  id: string;
  stored: OwnProject | undefined;
  /** The optional part to open at. */
  part?: string;
}

export function ProjectEditor({ id, stored, part }: EditorProps) {
  const { t } = useTranslation();
  const editor = useEditor(id, stored);
  const { edit, form, isDraft } = editor;
  const [wantsPreview, setWantsPreview] = useState(false);
  const [wantedPart, setWantedPart] = useState(part);
  const askToDelete = useDeleteProject();

  // The preview shows pictures as the server has them, so any that wait here go first.
  const openPreview = useMutation({
    mutationFn: async () => void (devicePicturesIn(form).length > 0 && (await editor.send())),
    onSuccess: () => setWantsPreview(true),
  });
  const preview = () => editor.check() && openPreview.mutate();

  const leavePreview = (forPart?: string) => {
    setWantedPart(forPart);
    setWantsPreview(false);
  };

  const fields = wantsPreview && !edit.conflicts && !edit.isGone && publishableFieldsOf(form);
  if (fields) return <ProjectPreview editor={editor} fields={fields} onEdit={leavePreview} />;
  // Another device has changed it into something that cannot be published, and the form says why.
  if (wantsPreview) setWantsPreview(false);

  const remove = isDraft && (stored || !editor.isSaved) && (
    <IconButton icon="delete-outline" label={t('common.delete')} onPress={() => askToDelete(id, stored)} />
  );
  const conflicts = (edit.conflicts ?? []).map((name) => ({
    name,
    label: fieldLabel(name),
    ours: fieldInWords(form, name),
    theirs: fieldInWords(theirFormOf(edit), name),
  }));
  return (
    <Screen
      scroll
      header={
        <>
          <Header
            title={t(isDraft ? 'projects.editor.newTitle' : 'projects.editor.editTitle')}
            actions={remove}
          />
          {edit.isGone && <GoneBanner editor={editor} />}
          <ConflictSheet conflicts={conflicts} onResolve={editor.resolve} />
        </>
      }
      footer={
        <>
          <Progress editor={editor} />
          {isDraft ? (
            <>
              <ErrorBanner error={openPreview.error} onRetry={preview} />
              <Button label={t('projects.editor.preview')} busy={openPreview.isPending} onPress={preview} />
            </>
          ) : (
            <SaveChanges editor={editor} />
          )}
        </>
      }
    >
      {!isDraft && <RestoredNotice fields={editor.restored.map(fieldLabel)} onDiscard={editor.discard} />}
      {stored && !edit.hasLaterChanges && (
        <LaterChanges project={stored} onRestore={editor.takeLaterChanges} />
      )}
      {stored?.paymentPending && (
        <Banner inset icon="schedule" message={t('projects.editor.paymentPending')} />
      )}
      <ProjectFields editor={editor} wantedPart={wantedPart} />
    </Screen>
  );
}

/** One line over the button: which fields stand in the way, or else where the text is saved. */
function Progress({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const { edit, isDraft, autosaveError } = editor;
  const refused = FIELD_NAMES.filter((name) => editor.checks > 0 && editor.errors[name]);
  if (refused.length > 0) {
    return (
      <Text variant="caption" tone="danger" role="alert" centered>
        {t('projects.editor.fixFields', { fields: fieldLabels(refused) })}
      </Text>
    );
  }
  if (isDraft && autosaveError && !isUnreachable(autosaveError)) return <ErrorBanner error={autosaveError} />;
  if (editor.isSaved && (edit.revision === null || !isDraft)) return null;
  const state = !isDraft ? 'listing' : editor.isSaved ? 'saved' : autosaveError ? 'offline' : 'waiting';
  return (
    <Text variant="caption" tone="faint" centered>
      {t(`projects.editor.saving.${state}`)}
    </Text>
  );
}

function SaveChanges({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useMutation({ mutationFn: editor.send });
  const submit = () =>
    editor.check() &&
    save.mutate(undefined, {
      onSuccess(edit) {
        if (!isSaved(edit)) return;
        toast.success(t('projects.editor.changesSaved'));
        navigation.goBack();
      },
    });
  return (
    <>
      <ErrorBanner error={save.error} onRetry={submit} />
      <Button label={t('projects.editor.saveChanges')} busy={save.isPending} onPress={submit} />
      {!editor.isSaved && (
        <Button compact kind="quiet" label={t('projects.editor.discardChanges')} onPress={editor.discard} />
      )}
    </>
  );
}

function GoneBanner({ editor: { id, form } }: { editor: Editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { edits } = useProjectEdits();
  const saveAsNew = async () => {
    const newId = randomUUID();
    // The pictures went with the project.
    await edits.keep(newId, { ...newEdit(form.currency), form: { ...form, logoId: null, imageIds: [] } });
    navigation.dispatch(StackActions.replace('EditProject', { id: newId }));
    await edits.keep(id, undefined);
  };
  const action = { label: t('projects.editor.saveAsNew'), onPress: () => saveAsNew().catch(toast.error) };
  return <Banner tone="danger" icon="error-outline" message={t('projects.editor.gone')} action={action} />;
}
