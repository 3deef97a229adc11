import { t } from 'i18next';
import { View } from 'react-native';
import type { OwnProject } from '@investor-network/contract/projects';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { SectionLabel, Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { checkDraft, differingFields, formOf, type FieldName, type ProjectForm } from './project-form';
import type { Editor } from './use-editor';

function wordsFor(form: ProjectForm, name: FieldName): string {
  const { industry, region, stage, needs, federate } = form;
  const words = {
    ...form,
    industry: industry && labelOf('industry', industry),
    region: region && labelOf('region', region),
    stage: stage && labelOf('stage', stage),
    needs: needs.map((need) => labelOf('need', need)).join(', '),
    federate: t(federate ? 'projects.conflict.on' : 'projects.conflict.off'),
  };
  return words[name] || t('projects.conflict.empty');
}

export function ConflictSheet({
  editor,
  theirs,
  onClose,
}: {
  editor: Editor;
  theirs: OwnProject;
  onClose: () => void;
}) {
  const versions = [
    { label: t('projects.conflict.here'), form: editor.edit.form },
    { label: t('projects.conflict.there'), form: formOf(theirs) },
  ];
  return (
    <Sheet
      visible
      title={t('projects.conflict.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('projects.conflict.keepOurs')} onPress={() => editor.keepOurs(theirs)} />
          <Button
            kind="outline"
            label={t('projects.conflict.keepTheirs')}
            onPress={() => editor.keepTheirs(theirs)}
          />
        </>
      }
    >
      <Text tone="supporting">{t('projects.conflict.message')}</Text>
      {differingFields(checkDraft(editor.edit.form).valid, theirs).map((name) => (
        <View key={name} style={layout.panel}>
          <SectionLabel>{t(`projects.fields.${name}`)}</SectionLabel>
          {versions.map(({ label, form }) => (
            <View key={label}>
              <Text variant="tag" tone="gold">
                {label}
              </Text>
              <Text variant="note" selectable>
                {wordsFor(form, name)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Sheet>
  );
}
