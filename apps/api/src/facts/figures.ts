import { toMoney } from '../tagging/money';
import { lineOf, type Token } from '../tagging/tokens';

const NO_AMOUNT = { amount: null, currency: null };
/** A valuation, a running total or a price a share is not what changed hands. */
const OTHER_FIGURE_BEFORE =
  /(?:valu(?:ed|ing \S+|es \S+|ation)(?: \S+)?|(?<!(?:to|of) an? |^an? |^)total(?: \S+){0,2}|revenues?(?: \S+)?|\bat(?: an?)?)(?: over| nearly| about)?$/;
const OTHER_FIGURE_AFTER =
  /^(?:(?:\S+ )?valuation|(?:an?|per|\/) (?:share|unit|ads)|(?:in )?(?:arr|revenue|sales|assets)|market|industry)\b/;

/** The first amount among the tokens that is the size of a deal. A range states none. */
export function amountIn(tokens: Token[], isPrice: (before: string, after: string) => boolean = () => true) {
  for (const [position, { kind, value = 0, currency = '' }] of tokens.entries()) {
    if (kind !== 'money') continue;
    const before = lineOf(tokens.slice(Math.max(0, position - 4), position));
    const after = lineOf(tokens.slice(position + 1, position + 4));
    if (/^(?:-|–|to) <(?:money|number)>/.test(after)) return NO_AMOUNT;
    const isDealValue = /\b(?:deal|transaction) (?:valued at|worth)/.test(before);
    const isOther = (OTHER_FIGURE_BEFORE.test(before) && !isDealValue) || OTHER_FIGURE_AFTER.test(after);
    if (!isOther && isPrice(before, after)) return toMoney(value, currency) ?? NO_AMOUNT;
  }
  return NO_AMOUNT;
}
