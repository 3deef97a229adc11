import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** A tab or a covered screen stays mounted, so its queries do not reload by themselves when the member comes back. */
export function useRefreshOnReturn(refresh: () => unknown) {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(refresh);
  useEffect(() => {
    let hasLeft = false;
    const subscriptions = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && onReturn()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation]);
}
