import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SingleChoice } from './ChoiceGroup';

export interface Conflict<Name> {
  name: Name;
  label: string;
  /** Each version in words. */
  ours: string;
  theirs: string;
}

interface ConflictSheetProps<Name> {
  conflicts: Conflict<Name>[];
  onResolve: (takeTheirs: Name[]) => void;
}

function OpenConflicts<Name extends string>({ conflicts, onResolve }: ConflictSheetProps<Name>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const [chosen, setChosen] = useState<Partial<Record<Name, 'here' | 'there'>>>({});
  const names = conflicts.map(({ name }) => name);
  return (
    <>
      <Banner
        icon="devices"
        message={t('drafts.conflict.banner')}
        action={{ label: t('drafts.conflict.review'), onPress: () => setIsOpen(true) }}
      />
      <Sheet
        visible={isOpen}
        title={t('drafts.conflict.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('drafts.conflict.keep')}
            disabled={names.some((name) => !chosen[name])}
            onPress={() => onResolve(names.filter((name) => chosen[name] === 'there'))}
          />
        }
      >
        <Text tone="supporting">{t('drafts.conflict.message')}</Text>
        {conflicts.map(({ name, label, ours, theirs }) => (
          <SingleChoice
            key={name}
            look="tiles"
            label={label}
            options={[
              { value: 'here', label: t('drafts.conflict.here'), hint: ours || t('drafts.conflict.empty') },
              {
                value: 'there',
                label: t('drafts.conflict.there'),
                hint: theirs || t('drafts.conflict.empty'),
              },
            ]}
            value={chosen[name]}
            onChange={(side) => setChosen({ ...chosen, [name]: side })}
          />
        ))}
      </Sheet>
    </>
  );
}

/** Asks, field by field, which device's version to keep. Closed without an answer, it leaves a banner. */
export function ConflictSheet<Name extends string>(props: ConflictSheetProps<Name>) {
  return props.conflicts.length > 0 && <OpenConflicts {...props} />;
}
