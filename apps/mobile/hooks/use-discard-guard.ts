import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { confirm } from '@/components/prompts';

/** Asks before the member goes back from a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
