import type { Editor } from './use-editor';

export type Part = 'intro' | 'filing' | 'round' | 'traction' | 'team' | 'deck' | 'links';

/** The optional parts that investors look for and this listing lacks. They never stand in the way of publishing. */
export function missingParts({ form, stored }: Editor): Part[] {
  const isRaising = form.needs.includes('investor') || form.amountSought.trim() !== '';
  const lacks: Record<Part, boolean> = {
    intro: !form.oneLiner?.trim(),
    filing: !form.sector && !form.country,
    round: isRaising && !form.instrument && form.minimumTicket.trim() === '',
    traction: form.stage !== 'idea' && !form.traction.some(({ value }) => value.trim()),
    team: !form.team.some(({ name }) => name.trim()),
    deck: isRaising && !stored?.deck,
    links: false,
  };
  return (Object.keys(lacks) as Part[]).filter((part) => lacks[part]);
}
