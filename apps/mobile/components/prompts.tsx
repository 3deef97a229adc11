import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { SettingsRow } from './rows';
import { closeSheet, openSheet, SheetBody } from './Sheet';
import { Text } from './Text';

const MS_TO_CLOSE = 200;

export interface MenuItem {
  label: string;
  hint?: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => unknown;
}

/** A sheet of actions. Items that are false or null are left out. */
export function openMenu({
  title,
  items,
}: {
  title: string;
  items: (MenuItem | false | null | undefined)[];
}) {
  const choose = (item: MenuItem) => {
    closeSheet();
    // iOS would close a share sheet or a picker together with the menu that opened it.
    if (Platform.OS === 'ios') setTimeout(item.onPress, MS_TO_CLOSE);
    else item.onPress();
  };
  openSheet(
    title,
    <SheetBody>
      <View>
        {items.map(
          (item) =>
            item && <SettingsRow key={item.label} {...item} trailing={null} onPress={() => choose(item)} />,
        )}
      </View>
    </SheetBody>,
  );
}

interface Question {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** If it is async the sheet waits for it, and stays open to show its failure. */
  onConfirm: () => unknown;
}

function Confirmation({ message, confirmLabel, cancelLabel, danger, onConfirm }: Question) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => await onConfirm() });
  return (
    <SheetBody
      footer={
        <>
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={isPending}
            onPress={() => mutate(undefined, { onSuccess: closeSheet })}
          />
          <Button kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={closeSheet} />
        </>
      }
    >
      <Text tone="supporting">{message}</Text>
      <ErrorBanner error={error} />
    </SheetBody>
  );
}

/** Asks before acting. `Alert.alert` does nothing on the web. */
export function confirm({ title, ...question }: Question & { title: string }) {
  openSheet(title, <Confirmation key={title} {...question} />);
}
