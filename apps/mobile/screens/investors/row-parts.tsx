import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, space, type ColorName } from '@investor-network/design-tokens';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import type { MenuItem } from '@/components/prompts';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

// What a shortlisted project's row and a person's row share. `name` is the project or the person.

interface StatusButtonProps {
  name: string;
  status: string;
  tone?: ColorName;
  onPress: () => void;
}

export function StatusButton({ name, status, tone = 'supporting', onPress }: StatusButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('investors.statusOf', { name, status })}
      onPress={onPress}
      style={[layout.row, styles.status]}
    >
      <Text variant="note" tone={tone}>
        {status}
      </Text>
      <Icon name="expand-more" size="small" tone={tone} />
    </Touchable>
  );
}

export function statusItems<Status extends string>(
  statuses: readonly Status[],
  current: Status,
  labelOf: (status: Status) => string,
  choose: (status: Status) => void,
): MenuItem[] {
  return statuses.map((status) => ({
    label: labelOf(status),
    icon: status === current ? 'radio-button-checked' : 'radio-button-unchecked',
    onPress: () => choose(status),
  }));
}

export function NoteButton({ name, note, onPress }: { name: string; note: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={
        note ? t('investors.note.editNamed', { name, note }) : t('investors.note.addNamed', { name })
      }
      onPress={onPress}
      style={[layout.fill, styles.note]}
    >
      <Text variant={note ? 'excerpt' : 'note'} tone={note ? 'supporting' : 'faint'} numberOfLines={3}>
        {note || t('investors.note.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: sizes.target, minWidth: sizes.target, gap: space.xs, justifyContent: 'flex-end' },
  note: { minHeight: sizes.target, paddingVertical: space.sm, justifyContent: 'center' },
});
