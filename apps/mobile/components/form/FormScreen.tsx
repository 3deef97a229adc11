import type { ReactNode } from 'react';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { revealFirstError } from './reveal-error';

interface FormScreenProps {
  /** What `useApiForm` returned. */
  form: { submit: () => void; error: unknown; isSubmitting: boolean };
  submitLabel: string;
  /** A header with Back alone, unless given. */
  header?: ReactNode;
  /** Under the main button. */
  otherAction?: ReactNode;
  children: ReactNode;
}

/** A scrolling form whose button, and any failure, stay in view above the keyboard. */
export function FormScreen({
  form,
  submitLabel,
  header = <Header />,
  otherAction,
  children,
}: FormScreenProps) {
  const submit = () => {
    form.submit();
    revealFirstError();
  };
  return (
    <Screen
      scroll
      header={header}
      footer={
        <>
          <ErrorBanner error={form.error} onRetry={submit} />
          <Button label={submitLabel} busy={form.isSubmitting} onPress={submit} />
          {otherAction}
        </>
      }
    >
      {children}
    </Screen>
  );
}
