import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { Sheet } from '@/components/Sheet';
import { facetsOf, listParam, NO_FILTER, type BrowseFilter } from './browse-filter';

export function BrowseFilters({
  filter,
  onChange,
}: {
  filter: BrowseFilter;
  onChange: (change: BrowseFilter) => void;
}) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<BrowseFilter>();
  const apply = () => {
    onChange({ ...NO_FILTER, ...choosing });
    setChoosing(undefined);
  };
  return (
    <>
      <ChipBar>
        {facetsOf(filter).map(({ name, label, chosen: [first, ...others] }) => (
          <Chip
            key={name}
            dropdown
            selected={Boolean(first)}
            label={
              !first
                ? label
                : others.length > 0
                  ? t('feed.chip.several', { first: first.label, count: others.length })
                  : first.label
            }
            onPress={() => setChoosing(filter)}
          />
        ))}
      </ChipBar>
      <Sheet
        visible={Boolean(choosing)}
        title={t('projects.browse.filterTitle')}
        action={<Button compact kind="quiet" label={t('common.reset')} onPress={() => setChoosing({})} />}
        footer={<Button label={t('projects.browse.show')} onPress={apply} />}
        onClose={() => setChoosing(undefined)}
      >
        {facetsOf(choosing ?? {}).map(({ name, label, options, ids }) => (
          <MultipleChoice
            key={name}
            label={label}
            options={options}
            collapseAfter={name === 'industry' ? 5 : undefined}
            value={ids}
            onChange={(chosen) => setChoosing({ ...choosing, [name]: listParam(chosen) })}
          />
        ))}
      </Sheet>
    </>
  );
}
