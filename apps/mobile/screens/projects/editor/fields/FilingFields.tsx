import countryToCurrency from 'country-to-currency';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES } from '@investor-network/contract/money';
import type { DraftFields } from '@investor-network/contract/project-fields';
import { industryOf, regionOf, type Country, type Sector } from '@investor-network/contract/vocabulary';
import { TagField } from '@/components/tags/TagPicker';
import { labelOf } from '@/i18n/vocabulary';
import { useTagSuggestions } from '@/screens/posts/composer/use-tag-suggestions';
import { fieldLabel } from '../field-words';
import { AMOUNTS, type ProjectForm } from '../project-form';
import type { Editor } from '../use-editor';

const CURRENCY_OF: Partial<Record<string, string>> = countryToCurrency;

const inSector = (sector: Sector) => ({ sector, industry: industryOf(sector) });

/** A country brings its region and, while no amount has been typed, its currency. */
function inCountry(form: ProjectForm, country: Country): Partial<ProjectForm> {
  const currency = CURRENCY_OF[country] ?? '';
  const takesCurrency = CURRENCIES.includes(currency) && AMOUNTS.every((name) => form[name].trim() === '');
  return {
    country,
    region: form.region === 'global' ? 'global' : regionOf(country),
    ...(takesCurrency && { currency }),
  };
}

/** The sector and country that the text points to, where none is chosen and they fit the industry and region. */
export function useSuggestedFiling({ form, change }: Editor) {
  const { t } = useTranslation();
  const [found, setFound] = useState<Partial<Pick<DraftFields, 'industry' | 'sector' | 'country'>>>({});
  const isFiled = form.sector && form.country;
  useTagSuggestions(isFiled ? '' : [form.title, form.oneLiner, form.summary].join('\n'), setFound);

  const fitsRegion = (id: Country) => [null, 'global', regionOf(id)].includes(form.region);
  const fitsIndustry = (id: Sector) => [null, industryOf(id)].includes(form.industry);
  const sector = !form.sector && found.sector && fitsIndustry(found.sector) ? found.sector : null;
  const country = !form.country && found.country && fitsRegion(found.country) ? found.country : null;
  if (!sector && !country) return undefined;
  const names = [sector && labelOf('sector', sector), country && labelOf('country', country)].filter(Boolean);
  return {
    label: t('projects.editor.useSuggested', { names: names.join(' · ') }),
    onPress: () =>
      change((now) => ({ ...(sector && inSector(sector)), ...(country && inCountry(now, country)) })),
  };
}

export function FilingFields({ editor: { form, errors, change } }: { editor: Editor }) {
  const listOf = <Id,>(id: Id | null) => (id ? [id] : []);
  return (
    <>
      <TagField
        family="industry"
        single
        optional
        label={fieldLabel('sector')}
        error={errors.sector}
        value={{ parents: listOf(form.industry), children: listOf(form.sector) }}
        onChange={({ parents: [industry = form.industry], children: [sector] }) =>
          change(sector ? inSector(sector) : { industry, sector: null })
        }
      />
      <TagField
        family="region"
        single
        optional
        label={fieldLabel('country')}
        error={errors.country}
        value={{
          parents: listOf(form.country ? regionOf(form.country) : form.region),
          children: listOf(form.country),
        }}
        onChange={({ parents: [region = form.region], children: [country] }) =>
          change((now) => (country ? inCountry(now, country) : { region, country: null }))
        }
      />
    </>
  );
}
