import type { ReactNode } from 'react';
import { z } from 'zod';
import { mailedCodeSchema } from '@investor-network/contract/auth';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { mailedCodeInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { ResendButton } from './mail-steps';

interface CodeFormProps {
  submitLabel: string;
  redeem: (code: string) => Promise<unknown>;
  resend: () => Promise<void>;
  header?: ReactNode;
  /** The intro. */
  children: ReactNode;
}

export function CodeForm({ redeem, resend, children, ...screen }: CodeFormProps) {
  const proof = useApiForm({
    schema: z.object({ code: mailedCodeSchema }),
    defaultValues: { code: '' },
    onSubmit: ({ code }) => redeem(code),
  });
  return (
    <FormScreen {...screen} form={proof} otherAction={<ResendButton resend={resend} />}>
      {children}
      <FormField control={proof.control} name="code" {...mailedCodeInput()} onSubmitEditing={proof.submit} />
    </FormScreen>
  );
}
