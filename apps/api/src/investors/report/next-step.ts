import type { ListingReport, NextStep } from '@investor-network/contract/listing-report';
import type { EndReason } from '@investor-network/contract/projects';

export interface Situation {
  isLive: boolean;
  isRemoved: boolean;
  endReason: EndReason | null;
  hasOneLiner: boolean;
  hasDeck: boolean;
  hasTicket: boolean;
  deckRequests: number;
  /** Named people whom the founder has not given a status. */
  newPeople: number;
  savers: number;
  hasRecentUpdate: boolean;
  passes: ListingReport['passes'];
}

const GOAL_REACHED: (EndReason | null)[] = ['funded', 'found-people'];

/** The one thing to do now. People who wait come first, then what passes and saves ask for, then reach. */
export function nextStepFor(situation: Situation): NextStep | null {
  const { isLive, hasDeck, deckRequests, newPeople, savers, passes } = situation;
  if (situation.isRemoved) return null;
  const passedOnTicket = passes && passes.ticket === Math.max(...Object.values(passes)) ? passes.ticket : 0;
  const steps: [isDue: boolean, step: NextStep['step'], count?: number][] = [
    [isLive && hasDeck && deckRequests > 0, 'answer-requests', deckRequests],
    [newPeople > 0, 'write-to-people', newPeople],
    [isLive && situation.hasTicket && passedOnTicket > 0, 'lower-ticket', passedOnTicket],
    [isLive && savers > 0 && !situation.hasRecentUpdate, 'post-update', savers],
    [isLive && !situation.hasOneLiner, 'add-one-liner'],
    [isLive && !hasDeck, 'add-deck'],
    [isLive, 'share'],
    [!GOAL_REACHED.includes(situation.endReason), 'consider-relisting'],
  ];
  const due = steps.find(([isDue]) => isDue);
  return due ? { step: due[1], count: due[2] ?? 0 } : null;
}
