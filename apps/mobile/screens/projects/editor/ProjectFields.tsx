import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROJECT_LIMITS } from '@investor-network/contract/project-fields';
import { INDUSTRIES, NEEDS, REGIONS, STAGES } from '@investor-network/contract/vocabulary';
import { AmountField } from '@/components/form/AmountField';
import { MultipleChoice, SingleChoice } from '@/components/form/ChoiceGroup';
import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/rows';
import { optionsOf } from '@/i18n/vocabulary';
import { checkComplete, checkDraft, type FieldName, type ProjectForm } from './project-form';
import type { Editor } from './use-editor';

export function ProjectFields({ editor: { edit, change, isChecked } }: { editor: Editor }) {
  const { t } = useTranslation();
  const { form } = edit;
  const [typingIn, setTypingIn] = useState<FieldName>();

  // Too long shows at once. Too short, or an unclear amount, waits until the field is left.
  const tooLong = { ...checkDraft(form).errors, amountSought: undefined };
  const incomplete = checkComplete(form).errors;
  const errorOf = (name: FieldName) =>
    isChecked || (form[name] && typingIn !== name) ? incomplete[name] : tooLong[name];

  const choice = <Name extends FieldName>(name: Name) => ({
    label: t(`projects.fields.${name}`),
    value: form[name],
    error: errorOf(name),
    onChange: (value: ProjectForm[Name]) => change({ [name]: value }),
  });
  const text = (name: 'title' | 'summary' | 'amountSought') => {
    const { onChange, ...field } = choice(name);
    return {
      ...field,
      onChangeText: onChange,
      onFocus: () => setTypingIn(name),
      onBlur: () => setTypingIn(undefined),
    };
  };

  return (
    <>
      <Field
        {...text('title')}
        limit={PROJECT_LIMITS.title.max}
        placeholder={t('projects.editor.titleExample')}
        hint={t('projects.editor.titleHint')}
      />
      <Field
        {...text('summary')}
        multiline
        limit={PROJECT_LIMITS.summary.max}
        hint={t('projects.editor.summaryHint')}
      />
      <SingleChoice {...choice('industry')} options={optionsOf('industry', INDUSTRIES)} collapseAfter={7} />
      <SingleChoice {...choice('region')} options={optionsOf('region', REGIONS)} />
      <SingleChoice
        {...choice('stage')}
        options={optionsOf('stage', STAGES)}
        hint={t('projects.editor.stageHint')}
      />
      <MultipleChoice {...choice('needs')} options={optionsOf('need', NEEDS)} />
      <AmountField
        {...text('amountSought')}
        label={t('projects.editor.amountLabel')}
        currency={form.currency}
        onChangeCurrency={(currency) => change({ currency })}
      />
      <SwitchRow
        label={t('projects.fields.federate')}
        hint={t('projects.editor.federateHint')}
        value={form.federate}
        onChange={(federate) => change({ federate })}
      />
    </>
  );
}
