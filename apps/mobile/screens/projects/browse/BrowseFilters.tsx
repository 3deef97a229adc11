import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCompactAmount, parseAmount } from '@investor-network/contract/money';
import { NEEDS, STAGES } from '@investor-network/contract/vocabulary';
import { Button } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { Sheet } from '@/components/Sheet';
import { choiceLabels } from '@/components/tags/families';
import { TagPicker } from '@/components/tags/TagPicker';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { labelOf, optionsOf } from '@/i18n/vocabulary';
import { homeCurrency } from '@/services/home-currency';
import { choicesIn, paramsOf, type BrowseChoices, type BrowseFilter } from './browse-filter';

const FACETS = ['industry', 'region', 'stage', 'need', 'ticket'] as const;
type Facet = (typeof FACETS)[number];

interface SheetProps {
  facet: Facet;
  chosen: BrowseChoices;
  onApply: (choices: BrowseChoices) => void;
  onClose: () => void;
}

function FacetSheet({ facet, chosen, onApply, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(chosen);
  const [typed, setTyped] = useState(chosen.ticket?.amount.toLocaleString('en') ?? '');
  const [currency, setCurrency] = useState(chosen.ticket?.currency ?? homeCurrency());
  const [hasTried, setHasTried] = useState(false);
  const { amount, problem } = parseAmount(typed, currency);

  const title = t(`projects.browse.facets.${facet}`);
  const bound = <Name extends Facet>(name: Name) => ({
    value: choices[name],
    onChange: (value: BrowseChoices[Name]) => setChoices({ ...choices, [name]: value }),
  });
  const apply = () =>
    problem ? setHasTried(true) : onApply({ ...choices, ticket: amount ? { amount, currency } : undefined });
  const reset = () => onApply({ ...chosen, [facet]: choicesIn({})[facet] });

  const inputs: Record<Facet, ReactNode> = {
    industry: <TagPicker family="industry" {...bound('industry')} />,
    region: <TagPicker family="region" {...bound('region')} />,
    stage: (
      <MultipleChoice label={title} hideLabel options={optionsOf('stage', STAGES)} {...bound('stage')} />
    ),
    need: <MultipleChoice label={title} hideLabel options={optionsOf('need', NEEDS)} {...bound('need')} />,
    ticket: (
      <>
        <AmountField
          label={t('projects.browse.ticketLabel')}
          value={typed}
          onChangeText={setTyped}
          error={hasTried ? problem : undefined}
          currency={currency}
          onChangeCurrency={setCurrency}
        />
        <Text variant="note" tone="supporting">
          {t('projects.browse.ticketHint')}
        </Text>
      </>
    ),
  };
  return (
    <Sheet
      visible
      title={title}
      action={<Button compact kind="quiet" label={t('common.reset')} onPress={reset} />}
      footer={<Button label={t('projects.browse.show')} onPress={apply} />}
      onClose={onClose}
    >
      {inputs[facet]}
    </Sheet>
  );
}

interface BrowseFiltersProps {
  filter: BrowseFilter;
  onChange: (change: BrowseFilter) => void;
}

export function BrowseFilters({ filter, onChange }: BrowseFiltersProps) {
  const { t } = useTranslation();
  const isInvestor = useMe().role === 'investor';
  const [opened, setOpened] = useState<Facet>();
  const chosen = choicesIn(filter);
  const { industry, region, stage, need, ticket } = chosen;
  const labels: Record<Facet, string[]> = {
    industry: choiceLabels('industry', industry),
    region: choiceLabels('region', region),
    stage: stage.map((id) => labelOf('stage', id)),
    need: need.map((id) => labelOf('need', id)),
    ticket: ticket
      ? [t('projects.browse.ticketUpTo', { amount: formatCompactAmount(ticket.amount, ticket.currency) })]
      : [],
  };
  const apply = (choices: BrowseChoices) => {
    const params = paramsOf(choices);
    onChange({ ...params, ticket: params.ticket?.toString() });
    setOpened(undefined);
  };
  return (
    <>
      <ChipBar>
        {(isInvestor || chosen.fits) && (
          <Chip
            label={t('investors.fit.filter')}
            selected={chosen.fits}
            onPress={() => apply({ ...chosen, fits: !chosen.fits })}
          />
        )}
        {FACETS.map((facet) => {
          const [first, ...others] = labels[facet];
          const several =
            first && others.length > 0 && t('projects.browse.several', { first, count: others.length });
          return (
            <Chip
              key={facet}
              dropdown
              selected={first !== undefined}
              label={several || (first ?? t(`projects.browse.facets.${facet}`))}
              onPress={() => setOpened(facet)}
            />
          );
        })}
      </ChipBar>
      {opened && (
        <FacetSheet facet={opened} chosen={chosen} onApply={apply} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
