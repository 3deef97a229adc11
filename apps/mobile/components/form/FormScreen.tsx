import type { ReactNode } from 'react';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { Screen } from '../Screen';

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
  return (
    <Screen
      scroll
      header={header}
      footer={
        <>
          <ErrorBanner error={form.error} onRetry={form.submit} />
          <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />
          {otherAction}
        </>
      }
    >
      {children}
    </Screen>
  );
}
