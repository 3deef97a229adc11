import { act, fireEvent, screen } from '@testing-library/react-native';
import { channelsOf, isOnByDefault, NOTICE_TOPICS } from '@investor-network/contract/notice-settings';
import { launchSignedIn } from './support/app';
import { refusal, server } from './support/server';

const DEFAULTS = Object.fromEntries(
  NOTICE_TOPICS.map((topic) => [
    topic,
    Object.fromEntries(channelsOf(topic).map((channel) => [channel, isOnByDefault(topic, channel)])),
  ]),
);

const ROUND = {
  id: 'story',
  kind: 'news',
  headline: 'Sunda Cells raises €14 million',
  industries: ['energy'],
  sectors: ['batteries'],
  regions: ['europe'],
  countries: ['DE'],
  event: { type: 'funding', company: 'Sunda Cells', amount: 14e6, currency: 'EUR', round: 'series-a' },
};

test('a day without news offers the brief before', async () => {
  const madeAt = new Date().toISOString();
  server.routes['GET /feed/brief'] = ({ params }) =>
    params?.number === 4
      ? { sections: [{ name: 'raised', items: [ROUND] }], madeAt, since: null, total: 30, previous: null }
      : { sections: [], madeAt, since: madeAt, total: 0, previous: 4 };
  await launchSignedIn('/feed/brief');
  await screen.findByText('Nothing new for you yet');
  fireEvent.press(screen.getByRole('button', { name: 'The brief before' }));
  await screen.findByText('1 of the 30 items of the last week');
  expect(await screen.findByRole('link', { name: 'Sunda Cells' })).toHaveTextContent(
    /Sunda Cells.*Batteries · Germany · Series A.*€14M/,
  );
});

test('quick choices show at once and are sent in order, and only one that fails is undone', async () => {
  const answers = [];
  server.routes['GET /me/notice-settings'] = () => DEFAULTS;
  server.routes['PATCH /me/notice-settings'] = () =>
    new Promise((resolve, reject) => answers.push({ resolve, reject }));
  await launchSignedIn('/settings/notices');
  const chips = [
    await screen.findByRole('checkbox', { name: 'Comments: Push' }),
    screen.getByRole('checkbox', { name: 'Comments: Mail' }),
  ];
  const settle = (work?) => act(async () => (work?.(), jest.advanceTimersByTimeAsync(10)));
  for (const chip of chips) await settle(() => fireEvent.press(chip));
  expect(chips[0]).not.toBeChecked();
  expect(chips[1]).toBeChecked();
  expect(answers).toHaveLength(1);

  await settle(() => answers[0].reject(refusal(500, 'Something went wrong')));
  await settle(() => answers[1].resolve({ ...DEFAULTS, comment: { app: true, push: true, mail: true } }));
  for (const chip of chips) expect(chip).toBeChecked();
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  expect(server.requestsTo('PATCH /me/notice-settings').map(({ body }) => body)).toEqual([
    { comment: { push: false } },
    { comment: { mail: true } },
  ]);
});
