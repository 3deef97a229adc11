import { useState } from 'react';
import type { FieldName } from '@investor-network/contract/project-fields';
import { fieldLabel } from '../field-words';
import type { AMOUNTS, ProjectForm } from '../project-form';
import type { Editor } from '../use-editor';

type TextName = 'title' | 'summary' | 'oneLiner' | 'website' | (typeof AMOUNTS)[number];

/** Binds the kit's inputs to the editor's fields. */
export function useFieldProps({ form, errors, draftErrors, checks, change }: Editor) {
  const [typingIn, setTypingIn] = useState<FieldName>();

  // Too long shows at once. Too short, or an unclear amount or address, waits until the field is left.
  function errorOf(name: FieldName) {
    if (checks > 0 || (form[name] && typingIn !== name)) return errors[name];
    return name === 'title' || name === 'summary' || name === 'oneLiner' ? draftErrors[name] : undefined;
  }

  return {
    choice: <Name extends FieldName>(name: Name) => ({
      label: fieldLabel(name),
      value: form[name],
      error: errorOf(name),
      onChange: (value: ProjectForm[Name]) => change({ [name]: value }),
    }),
    text: (name: TextName) => ({
      label: fieldLabel(name),
      value: form[name] ?? '',
      error: errorOf(name),
      onChangeText: (typed: string) => change({ [name]: typed }),
      onFocus: () => setTypingIn(name),
      onBlur: () => setTypingIn(undefined),
    }),
  };
}
