import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newServerBlockSchema, type BlockedServer } from '@investor-network/contract/federation';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { ADDRESS_INPUT } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { formatDay } from '@/services/dates';
import { blockServer, unblockServer, useBlockedServers } from './queries';

function BlockForm() {
  const { t } = useTranslation();
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: newServerBlockSchema,
    defaultValues: { domain: '' },
    async onSubmit(form) {
      const { domain } = await blockServer(form);
      closeSheet();
      toast.success(t('federation.servers.blocked', { domain }));
    },
  });
  return (
    <SheetBody>
      <Text tone="supporting">{t('federation.servers.effect')}</Text>
      <FormField
        control={control}
        name="domain"
        label={t('federation.servers.field')}
        hint={t('federation.servers.fieldHint')}
        {...ADDRESS_INPUT}
        autoFocus
      />
      <ErrorBanner error={error} />
      <Button kind="danger" label={t('federation.servers.block')} busy={isSubmitting} onPress={submit} />
    </SheetBody>
  );
}

function ServerRow({ id, domain, createdAt }: BlockedServer) {
  const { t } = useTranslation();
  const unblock = useMutation({
    mutationFn: () => unblockServer(id),
    onSuccess: () => toast.success(t('federation.servers.unblocked', { domain })),
    onError: toast.error,
  });
  return (
    <View style={[layout.listRow, layout.row, layout.stack]}>
      <View style={layout.fill}>
        <Text variant="control">{domain}</Text>
        <Text variant="note" tone="faint">
          {t('federation.servers.since', { day: formatDay(createdAt) })}
        </Text>
      </View>
      <Button
        compact
        kind="outline"
        label={t('federation.servers.unblock')}
        aria-label={t('federation.servers.unblockNamed', { domain })}
        busy={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </View>
  );
}

export function BlockedServersScreen() {
  const { t } = useTranslation();
  const add = t('federation.servers.add');
  return (
    <Screen
      header={<Header title={t('federation.servers.title')} />}
      footer={<Button label={add} onPress={() => openSheet(add, <BlockForm />)} />}
    >
      <PagedList
        list={useBlockedServers()}
        skeleton="person"
        keyOf={({ id }) => id}
        renderItem={(server) => <ServerRow key={server.id} {...server} />}
        empty={
          <EmptyState
            icon="public"
            title={t('federation.servers.none')}
            message={t('federation.servers.noneHint')}
          />
        }
      />
    </Screen>
  );
}
