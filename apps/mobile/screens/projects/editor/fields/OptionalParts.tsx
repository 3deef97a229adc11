import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { linkLabel, webLinkSchema } from '@investor-network/contract/links';
import { INSTRUMENTS, PROJECT_LIMITS, type FieldName } from '@investor-network/contract/project-fields';
import { AmountField } from '@/components/form/AmountField';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { Field } from '@/components/form/Field';
import { Fold } from '@/components/form/Fold';
import { LinksField } from '@/components/form/LinksField';
import { ADDRESS_INPUT } from '@/components/form/presets';
import { layout } from '@/components/layout';
import { SectionLabel } from '@/components/Text';
import { DeckField } from '../../deck/DeckField';
import { fieldInWords, fieldLabel } from '../field-words';
import { missingParts, type Part } from '../missing-parts';
import type { Editor } from '../use-editor';
import { FilingFields, useSuggestedFiling } from './FilingFields';
import { PictureFields } from './PictureFields';
import { TeamFields, TractionFields } from './RowFields';
import { useFieldProps } from './use-field-props';

interface PartProps {
  editor: Editor;
}

function IntroFields({ editor }: PartProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        {...useFieldProps(editor).text('oneLiner')}
        multiline
        style={styles.oneLiner}
        limit={PROJECT_LIMITS.oneLiner.max}
        placeholder={t('projects.editor.oneLinerExample')}
        hint={t('projects.editor.oneLinerHint')}
      />
      <PictureFields editor={editor} />
    </>
  );
}

function RoundFields({ editor }: PartProps) {
  const { t } = useTranslation();
  const { text, choice } = useFieldProps(editor);
  const { currency } = editor.form;
  return (
    <>
      <SingleChoice
        {...choice('instrument')}
        options={INSTRUMENTS.map((value) => ({ value, label: t(`projects.instruments.${value}`) }))}
        onClear={() => editor.change({ instrument: null })}
      />
      <AmountField {...text('minimumTicket')} currency={currency} />
      <AmountField {...text('amountCommitted')} currency={currency} />
    </>
  );
}

function LinkFields({ editor }: PartProps) {
  const { links } = editor.form;
  const errorAt = (position: number) =>
    editor.checks > 0 && links[position]?.trim()
      ? webLinkSchema.safeParse(links[position]).error?.issues[0]?.message
      : undefined;
  return (
    <>
      <Field {...useFieldProps(editor).text('website')} {...ADDRESS_INPUT} placeholder="example.com" />
      <LinksField
        value={links}
        max={PROJECT_LIMITS.links}
        errorAt={errorAt}
        onChange={(typed) => editor.change({ links: typed })}
      />
    </>
  );
}

const PARTS: { part: Part; fields: FieldName[]; Fields: ComponentType<PartProps> }[] = [
  { part: 'intro', fields: ['oneLiner', 'logoId', 'imageIds'], Fields: IntroFields },
  { part: 'filing', fields: ['sector', 'country'], Fields: FilingFields },
  { part: 'round', fields: ['instrument', 'minimumTicket', 'amountCommitted'], Fields: RoundFields },
  { part: 'traction', fields: ['traction'], Fields: TractionFields },
  { part: 'team', fields: ['team'], Fields: TeamFields },
  { part: 'deck', fields: [], Fields: DeckField },
  { part: 'links', fields: ['website', 'links'], Fields: LinkFields },
];

/** What a folded part holds, on one line. */
function contentsOf({ form, stored }: Editor, part: Part, fields: FieldName[]): string {
  if (part === 'deck') return stored?.deck?.name ?? '';
  const named = (name: FieldName, words: string) =>
    name === 'minimumTicket' || name === 'amountCommitted'
      ? `${fieldLabel(name)} ${words}`
      : linkLabel(words);
  return fields
    .flatMap((name) =>
      fieldInWords(form, name)
        .split('\n')
        .filter((words) => words.trim())
        .map((words) => named(name, words)),
    )
    .join(' · ');
}

export function OptionalParts({ editor, wantedPart }: PartProps & { wantedPart?: string }) {
  const { t } = useTranslation();
  const missing = missingParts(editor);
  const suggested = useSuggestedFiling(editor);
  return (
    <View style={layout.tight}>
      <SectionLabel>{t('projects.editor.optional')}</SectionLabel>
      <View>
        {PARTS.map(({ part, fields, Fields }) => {
          const contents = contentsOf(editor, part, fields);
          return (
            <Fold
              key={part}
              title={t(`projects.editor.parts.${part}.title`)}
              note={contents || t(`projects.editor.parts.${part}.none`)}
              isMissed={contents === '' && missing.includes(part)}
              isWanted={part === wantedPart}
              hasError={editor.checks > 0 && fields.some((name) => editor.errors[name])}
              offer={part === 'filing' ? suggested : undefined}
            >
              <Fields editor={editor} />
            </Fold>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ oneLiner: { minHeight: 72 } });
