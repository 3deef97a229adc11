import { ANSWER_FOOTER, DAILY_REQUESTS } from '@investor-network/contract/assistant';

export const assistant = {
  title: 'Assistant',
  askAbout: 'Ask the assistant',
  newConversation: 'New conversation',
  none: 'No conversations yet',
  noneHint: 'Ask a question, analyze a market, draft a proposal or research an industry.',
  notSetUp: 'The assistant is unavailable: this server has no language model yet.',
  intro: 'What can I help with?',
  field: 'Ask the assistant',
  send: 'Send',
  thinking: 'Writing an answer. This can take a minute or two.',
  earlier: 'Earlier messages',
  cited: 'Sources',
  given: 'News that the assistant was given',
  footer: ANSWER_FOOTER,
  jobs: {
    question: {
      name: 'Ask a question',
      hint: 'On business or investing',
      starter: 'What should I check before investing in an early-stage company?',
    },
    market: {
      name: 'Analyze market data',
      hint: 'From stored news and figures that you paste. No live prices',
      starter: 'Analyze what recent news says about the markets, with any figures that I paste below.\n',
    },
    proposal: {
      name: 'Draft a proposal',
      hint: 'From a project that you attach',
      starter: 'Draft a proposal to investors for the attached project.',
    },
    research: {
      name: 'Research an industry',
      hint: 'Its structure, recent news and risks',
      starter: 'Research the {{industry}} industry: what drives it, what is new and what are the risks?',
    },
  },
  project: {
    attach: 'Attach a project',
    remove: 'Remove the project {{title}}',
    own: 'Your projects',
    saved: 'Saved projects',
    more: 'Show more',
    others: 'To attach any other project, open it and choose “Ask the assistant” in its menu.',
  },
  quota: {
    left: '{{remaining}} of {{limit}} requests left today',
    spentTitle: 'No requests left today',
    resets: 'Your requests reset on {{time}}.',
    upsell: `Premium gives you ${DAILY_REQUESTS.premium} requests a day. Otherwise they reset on {{time}}.`,
    goPremium: 'Go premium',
    notNow: 'Not now',
  },
  delete: {
    action: 'Delete the conversation {{title}}',
    title: 'Delete this conversation?',
    message: 'Its prompts and answers are deleted for good.',
  },
} as const;
