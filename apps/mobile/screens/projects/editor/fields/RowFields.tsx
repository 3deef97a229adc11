import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { figureSchema, personSchema, PROJECT_LIMITS } from '@investor-network/contract/project-fields';
import { space } from '@investor-network/design-tokens';
import { Button, IconButton } from '@/components/Button';
import { Field, FieldNote } from '@/components/form/Field';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Editor } from '../use-editor';

interface Column<Key> {
  key: Key;
  label: string;
  placeholder: string;
  check: (typed: string) => string | undefined;
}

interface RowsProps<Key extends string> {
  rows: Record<Key, string>[];
  onChange: (rows: Record<Key, string>[]) => void;
  columns: Column<Key>[];
  max: number;
  /** "Figure 2" */
  nameOf: (position: number) => string;
  addLabel: string;
  hint: string;
  error?: string;
}

/** A short list that keeps its order. It always shows a row to type in. */
function Rows<Key extends string>({
  rows,
  onChange,
  columns,
  max,
  nameOf,
  addLabel,
  hint,
  error,
}: RowsProps<Key>) {
  const { t } = useTranslation();
  const blank = Object.fromEntries(columns.map(({ key }) => [key, ''])) as Record<Key, string>;
  const shown = rows.length > 0 ? rows : [blank];
  const without = (position: number) => shown.filter((_, at) => at !== position);
  const movedUp = (position: number) => {
    const others = without(position);
    others.splice(position - 1, 0, ...shown.slice(position, position + 1));
    return others;
  };
  return (
    <>
      {shown.map((row, position) => {
        const name = nameOf(position + 1);
        return (
          <View key={position} role="group" aria-label={name} style={layout.tight}>
            <View style={[layout.row, styles.head]}>
              <Text variant="name" style={layout.fill}>
                {name}
              </Text>
              {position > 0 && (
                <IconButton
                  icon="arrow-upward"
                  size="medium"
                  tone="supporting"
                  label={t('projects.editor.moveUp', { name })}
                  onPress={() => onChange(movedUp(position))}
                />
              )}
              <IconButton
                icon="close"
                size="medium"
                tone="supporting"
                label={t('projects.editor.remove', { name })}
                onPress={() => onChange(without(position))}
              />
            </View>
            <View style={layout.stack}>
              {columns.map(({ key, check, ...field }) => (
                <Field
                  key={key}
                  {...field}
                  value={row[key]}
                  error={check(row[key])}
                  onChangeText={(typed) =>
                    onChange(shown.map((other, at) => (at === position ? { ...other, [key]: typed } : other)))
                  }
                />
              ))}
            </View>
          </View>
        );
      })}
      <FieldNote error={error} hint={hint} />
      {shown.length < max && (
        <View style={layout.wrap}>
          <Button
            compact
            kind="outline"
            icon="add"
            label={addLabel}
            onPress={() => onChange([...shown, blank])}
          />
        </View>
      )}
    </>
  );
}

/** A single field's own error already stands under it. */
const listErrorOf = ({ checks, errors, draftErrors }: Editor, name: 'traction' | 'team') =>
  checks > 0 && !draftErrors[name] ? errors[name] : undefined;

export function TractionFields({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  return (
    <Rows
      rows={editor.form.traction}
      onChange={(traction) => editor.change({ traction })}
      columns={figureSchema.keyof().options.map((key) => ({
        key,
        label: t(`projects.editor.figure.${key}`),
        placeholder: t(`projects.editor.figure.${key}Example`),
        check: (typed) => figureSchema.shape[key].safeParse(typed).error?.issues[0]?.message,
      }))}
      max={PROJECT_LIMITS.traction.figures}
      nameOf={(position) => t('projects.editor.figure.numbered', { position })}
      addLabel={t('projects.editor.figure.add')}
      hint={t('projects.editor.figure.hint')}
      error={listErrorOf(editor, 'traction')}
    />
  );
}

export function TeamFields({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  return (
    <Rows
      rows={editor.form.team}
      onChange={(team) => editor.change({ team })}
      columns={personSchema.keyof().options.map((key) => ({
        key,
        label: t(`projects.editor.person.${key}`),
        placeholder: t(`projects.editor.person.${key}Example`),
        check: (typed) => personSchema.shape[key].safeParse(typed).error?.issues[0]?.message,
      }))}
      max={PROJECT_LIMITS.team.people}
      nameOf={(position) => t('projects.editor.person.numbered', { position })}
      addLabel={t('projects.editor.person.add')}
      hint={t('projects.editor.person.hint')}
      error={listErrorOf(editor, 'team')}
    />
  );
}

const styles = StyleSheet.create({ head: { gap: 0, marginRight: -space.md } });
