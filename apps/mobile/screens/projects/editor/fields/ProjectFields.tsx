import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PROJECT_LIMITS } from '@investor-network/contract/project-fields';
import {
  INDUSTRIES,
  industryOf,
  NEEDS,
  regionOf,
  REGIONS,
  STAGES,
  type Industry,
  type Region,
} from '@investor-network/contract/vocabulary';
import { AmountField } from '@/components/form/AmountField';
import { MultipleChoice, SingleChoice } from '@/components/form/ChoiceGroup';
import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/rows';
import { optionsOf } from '@/i18n/vocabulary';
import { FederateSwitch } from '@/screens/federation/FederateSwitch';
import { Toolbar } from '@/screens/posts/composer/Toolbar';
import { useFormatting } from '@/screens/posts/composer/use-formatting';
import type { Editor } from '../use-editor';
import { OptionalParts } from './OptionalParts';
import { useFieldProps } from './use-field-props';

/** The few fields that publishing needs, then the optional parts folded away, then who else may see it. */
export function ProjectFields({ editor, wantedPart }: { editor: Editor; wantedPart?: string }) {
  const { t } = useTranslation();
  const { form, change } = editor;
  const { text, choice } = useFieldProps(editor);
  const summary = useFormatting(form.summary, text('summary').onChangeText);

  const chooseIndustry = (industry: Industry) =>
    change(({ sector }) => ({ industry, sector: sector && industryOf(sector) === industry ? sector : null }));
  const chooseRegion = (region: Region) =>
    change(({ country }) => ({
      region,
      country: country && (region === 'global' || regionOf(country) === region) ? country : null,
    }));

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
        {...summary.inputProps}
        multiline
        limit={PROJECT_LIMITS.summary.max}
        hint={t('projects.editor.summaryHint')}
        toolbar={<Toolbar headings onFormat={summary.format} />}
      />
      <SingleChoice
        {...choice('industry')}
        onChange={chooseIndustry}
        options={optionsOf('industry', INDUSTRIES)}
        collapseAfter={7}
      />
      <SingleChoice {...choice('region')} onChange={chooseRegion} options={optionsOf('region', REGIONS)} />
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
      <OptionalParts editor={editor} wantedPart={wantedPart} />
      <View>
        <SwitchRow {...choice('isPublic')} hint={t('projects.editor.publicHint')} />
        <FederateSwitch {...choice('federate')} hint={t('projects.editor.federateHint')} />
      </View>
    </>
  );
}
