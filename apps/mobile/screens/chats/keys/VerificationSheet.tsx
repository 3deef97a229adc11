import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Verification } from '@investor-network/chat-engine/types';
import { space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/states';
import { Text } from '@/components/Text';
import { acceptVerification, closeVerification, confirmVerification } from '@/services/chat/keys';
import { verification } from '@/services/chat/state';
import { useStore } from '@/services/store';

const STEPS = {
  asked: { go: { label: 'common.continue', act: acceptVerification }, stop: 'chats.verification.decline' },
  waiting: { go: null, stop: 'common.cancel' },
  compare: {
    go: { label: 'chats.verification.match', act: confirmVerification },
    stop: 'chats.verification.mismatch',
  },
  done: { go: null, stop: 'common.done' },
  cancelled: { go: null, stop: 'common.close' },
} as const;

function Steps({ view }: { view: Verification }) {
  const { t } = useTranslation();
  const { go, stop } = STEPS[view.step];
  const { mutate, error, isPending } = useMutation({ mutationFn: (act: () => Promise<void>) => act() });
  const close = () => mutate(closeVerification);
  return (
    <Sheet
      visible
      title={t('chats.verification.title')}
      onClose={close}
      footer={
        <>
          {go && <Button label={t(go.label)} busy={isPending} onPress={() => mutate(go.act)} />}
          <Button kind={view.step === 'done' ? 'primary' : 'outline'} label={t(stop)} onPress={close} />
        </>
      }
    >
      <Text tone="supporting" aria-live="polite">
        {t(`chats.verification.${view.step}`)}
      </Text>
      {view.step === 'waiting' && <Spinner />}
      {view.step === 'compare' && (
        <View role="list" style={styles.pictures}>
          {view.emoji.map(({ symbol, name }, position) => (
            <View key={position} role="listitem" style={styles.picture}>
              <Text aria-hidden style={styles.symbol}>
                {symbol}
              </Text>
              <Text variant="caption" centered>
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
      <ErrorBanner error={error} />
    </Sheet>
  );
}

/** Both sides of comparing emoji. Another device may ask at any time, so it rises over any screen. */
export function VerificationSheet() {
  const view = useStore(verification);
  return view && <Steps view={view} />;
}

const styles = StyleSheet.create({
  pictures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.lg,
    marginVertical: space.md,
  },
  picture: { width: '25%', alignItems: 'center' },
  symbol: { fontSize: 36, lineHeight: 48 },
});
