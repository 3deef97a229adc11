import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEAL_TYPES } from '@investor-network/contract/deals';
import { INDUSTRIES, type Industry } from '@investor-network/contract/vocabulary';
import { Button } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { Sheet } from '@/components/Sheet';
import { labelOf, optionsOf } from '@/i18n/vocabulary';
import { listParam } from '@/screens/projects/browse/browse-filter';

/** As in the link and the request: `type=listing,ma`. */
export type DealFilter = Partial<Record<'type' | 'industry', string>>;

/** Ids in a link that the app does not know are left out. */
export const chosenIn = ({ type = '', industry = '' }: DealFilter) => ({
  types: DEAL_TYPES.filter((id) => type.split(',').includes(id)),
  industries: INDUSTRIES.filter((id) => industry.split(',').includes(id)),
});

export function DealFilters({
  filter,
  onChange,
}: {
  filter: DealFilter;
  onChange: (change: DealFilter) => void;
}) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<Industry[]>();
  const { types, industries } = chosenIn(filter);
  const [first, ...others] = industries.map((id) => labelOf('industry', id));
  const industryLabel =
    first && others.length > 0 ? t('feed.chip.several', { first, count: others.length }) : first;
  const apply = () => {
    onChange({ industry: listParam(choosing ?? []) });
    setChoosing(undefined);
  };
  return (
    <>
      <ChipBar>
        <Chip
          dropdown
          selected={industries.length > 0}
          label={industryLabel ?? t('deals.form.industry')}
          onPress={() => setChoosing(industries)}
        />
        {DEAL_TYPES.map((type) => {
          const toggled = types.includes(type) ? types.filter((id) => id !== type) : [...types, type];
          return (
            <Chip
              key={type}
              label={t(`deals.types.${type}`)}
              selected={types.includes(type)}
              onPress={() => onChange({ type: listParam(toggled) })}
            />
          );
        })}
      </ChipBar>
      <Sheet
        visible={Boolean(choosing)}
        title={t('deals.list.chooseIndustries')}
        action={<Button compact kind="quiet" label={t('common.reset')} onPress={() => setChoosing([])} />}
        footer={<Button label={t('deals.list.show')} onPress={apply} />}
        onClose={() => setChoosing(undefined)}
      >
        <MultipleChoice
          label={t('deals.form.industry')}
          options={optionsOf('industry', INDUSTRIES)}
          value={choosing ?? []}
          onChange={setChoosing}
        />
      </Sheet>
    </>
  );
}
