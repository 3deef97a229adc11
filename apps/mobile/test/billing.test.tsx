import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from '@/components/Text';
import { MeContext } from '@/context/me';
import { PurchaseSheet } from '@/screens/billing/PurchaseSheet';
import { Checkout } from '@/services/billing/checkout';
import { localBehaviour } from '@/services/billing/local-billing';
import { queryClient } from '@/services/query-client';
import { forgetSignIn, signIn } from '@/services/session';
import { ADA, launch, launchSignedIn, TOKENS } from './support/app';
import { refusal, server } from './support/server';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const ORDER = { productId: 'listing', projectId: 'kites' };
const PAID = { store: 'apple', productId: 'listing', storeTransactionId: '1001', status: 'purchased' };
const DAY = 86_400_000;

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const sent = () => server.requestsTo('POST /purchases').map(({ body }) => body);
const refuse = (status, message) => () => {
  throw refusal(status, message);
};

let project, purchases;

function record({ body }) {
  const status = body.storeTransactionId.startsWith('pending-') ? 'pending' : 'granted';
  purchases = [{ ...body, id: 'bought', status, isCredit: false }];
  if (status === 'granted') project.state = 'active';
  return purchases[0];
}

beforeEach(() => {
  localBehaviour.set('succeed');
  project = { id: ORDER.projectId, isOwn: true, state: 'draft', publishedAt: null };
  purchases = [];
  Object.assign(server.routes, {
    'GET /health': () => ({ status: 'ok', mode: 'local' }),
    'GET /projects/kites': () => ({ ...project }),
    'GET /projects/kites/offer': () => ({ funding: 'payment', endsAt: '2031-02-05T14:20:00Z' }),
    'GET /purchases': () => ({ items: purchases, nextCursor: null }),
    'POST /purchases/intents': () => ({ id: 'intent-1' }),
    'POST /purchases': record,
  });
});

describe('checkout over a store adapter', () => {
  let store;
  const start = (memberId = ADA.id) => new Checkout(memberId, store);
  beforeEach(async () => {
    store = { purchase: jest.fn(async () => PAID), finish: jest.fn(async () => {}), restore: async () => [] };
    await signIn(TOKENS);
  });

  test('gives the store the intent, and finishes only once the server has the payment', async () => {
    server.routes['POST /purchases'] = refuse(503, 'The store is down');
    expect(await start().buy(ORDER)).toEqual({ kind: 'unsent' });
    expect(store.purchase).toHaveBeenCalledWith('listing', 'intent-1');
    expect(store.finish).not.toHaveBeenCalled();

    server.routes['POST /purchases'] = record;
    expect(await start().sendKept()).toMatchObject([{ purchase: { status: 'granted', ...ORDER } }]);
    expect(store.finish).toHaveBeenCalledWith('1001');
    expect(await start().sendKept()).toEqual([]);
  });

  test.each([
    [ORDER, ORDER],
    [{ productId: 'premium_monthly' }, { productId: 'premium_yearly' }],
  ])('pays once for two instant clicks on %j', async (first, second) => {
    const checkout = start();
    const outcomes = await Promise.all([checkout.buy(first), checkout.buy(second)]);
    expect(outcomes).toMatchObject([{ kind: 'recorded' }, { kind: 'recorded' }]);
    expect(store.purchase).toHaveBeenCalledTimes(1);
  });

  test('passes on why the store failed, and can try again', async () => {
    const checkout = start();
    store.purchase.mockRejectedValueOnce(new Error('Your card has expired.'));
    expect(await checkout.buy(ORDER)).toEqual({ kind: 'failed', message: 'Your card has expired.' });
    expect((await checkout.buy(ORDER)).kind).toBe('recorded');
  });

  test('does not open the store when the server refuses the order', async () => {
    server.routes['POST /purchases/intents'] = refuse(409, 'This project was removed');
    await expect(start().buy(ORDER)).rejects.toThrow('This project was removed');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('leaves a pending purchase unfinished, and sends nothing that awaits approval', async () => {
    store.purchase.mockResolvedValueOnce({ status: 'pending' });
    expect(await start().buy(ORDER)).toEqual({ kind: 'awaitingApproval' });
    expect(sent()).toEqual([]);
    await start().receive({ ...PAID, storeTransactionId: 'pending-1', status: 'pending' });
    expect(store.finish).not.toHaveBeenCalled();
  });

  test('keeps every one of several payments that arrive together offline', async () => {
    server.isDown = true;
    await Promise.all(['1', '2', '3'].map((id) => start().receive({ ...PAID, storeTransactionId: id })));
    expect(await start().unsent()).toHaveLength(3);
  });

  test('sends a payment even when the device cannot save it', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
    expect((await start().buy(ORDER)).kind).toBe('recorded');
  });

  test('never sends one member’s payment as another, and keeps it for their return', async () => {
    const bo = { ...ADA, id: '00000000-0000-4000-8000-000000000002' };
    const switchTo = async (member) => {
      await forgetSignIn();
      server.routes['GET /me'] = () => member;
      await signIn(TOKENS);
    };
    store.purchase.mockImplementationOnce(() => switchTo(bo).then(() => PAID));
    await start().buy(ORDER);
    await start(bo.id).sendKept();
    expect(sent()).toEqual([]);

    await switchTo(ADA);
    await start().sendKept();
    expect(sent()).toMatchObject([ORDER]);
  });

  test('retries a refused receipt for 30 days, without letting it block a new purchase', async () => {
    server.routes['POST /purchases'] = refuse(422, 'Unknown purchase');
    expect(await start().buy(ORDER)).toEqual({ kind: 'refused', message: 'Unknown purchase' });
    expect(await start().unsent()).toEqual([]);
    expect(store.finish).toHaveBeenCalledWith('1001');
    for (const [days, tries] of [
      [29, 1],
      [1, 1],
      [0, 0],
    ]) {
      jest.setSystemTime(Date.now() + days * DAY + DAY / 8);
      expect(await start().sendKept()).toHaveLength(tries);
    }
  });
});

describe('the Purchase sheet', () => {
  const PAY = 'Pay $29.00 and publish';
  const onPublished = jest.fn();
  beforeEach(() => onPublished.mockClear());
  const published = () =>
    waitFor(() => expect(onPublished.mock.calls).toMatchObject([[{ state: 'active' }]]));

  async function openSheet(summary?) {
    await signIn(TOKENS);
    render(
      <QueryClientProvider client={queryClient}>
        <MeContext value={ADA}>
          <PurchaseSheet visible project={project} onClose={() => {}} onPublished={onPublished}>
            {summary}
          </PurchaseSheet>
        </MeContext>
      </QueryClientProvider>,
    );
  }

  test('shows a cancelled and a failed payment, keeps the draft, and then publishes', async () => {
    await openSheet();
    await press(/Test store/);
    for (const [behaviour, message] of [
      ['Cancel', /You were not charged/],
      ['Fail', /did not go through/],
    ]) {
      await press(behaviour, 'radio');
      await press(PAY);
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
    expect(sent()).toEqual([]);
    await press('Succeed', 'radio');
    await press(PAY);
    await published();
  });

  test('re-lists in one tap, under the last period’s summary', async () => {
    Object.assign(project, { state: 'expired', publishedAt: '2026-01-01T00:00:00Z' });
    await openSheet(<Text>167 viewers</Text>);
    expect(await screen.findByText('167 viewers')).toBeOnTheScreen();
    await press('Pay $29.00 and re-list');
    await published();
  });

  test('takes no second payment while one is pending, and publishes when it clears', async () => {
    server.routes['POST /purchases/bought/settle'] = () =>
      record({ body: { ...ORDER, storeTransactionId: 'cleared' } });
    localBehaviour.set('pend');
    await openSheet();
    await press(PAY);
    expect(await screen.findByText(/Payment pending/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: PAY })).toBeNull();
    expect(onPublished).not.toHaveBeenCalled();
    await press(/Test store/);
    await press('Clear the payment');
    await published();
  });

  test('confirms an unsent payment without charging again', async () => {
    server.routes['POST /purchases'] = refuse(503, 'The store is down');
    await openSheet();
    await press(PAY);
    expect(await screen.findByText(/saved on this device/)).toBeOnTheScreen();
    server.routes['POST /purchases'] = record;
    await press('Confirm my payment');
    await published();
    expect(sent()[1]).toEqual(sent()[0]);
  });

  test('has its payment sent on the next start if the app dies', async () => {
    server.routes['POST /purchases'] = () => new Promise(() => {});
    await openSheet();
    await press(PAY);
    await waitFor(() => expect(sent()).toHaveLength(1));
    screen.unmount();
    queryClient.clear();

    server.routes['POST /purchases'] = record;
    await launch('/settings');
    expect(await screen.findByText('Your earlier payment went through')).toBeOnTheScreen();
    expect(sent().at(-1)).toEqual(sent()[0]);
  });

  test('says that purchases are not available against a production server', async () => {
    server.routes['GET /health'] = () => ({ status: 'ok', mode: 'production' });
    await openSheet();
    expect(await screen.findByText(/not available.*Your draft is kept/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Pay|Test store/ })).toBeNull();
  });

  test('spends a credit, which needs no store', async () => {
    server.routes['GET /health'] = () => ({ status: 'ok', mode: 'production' });
    server.routes['GET /projects/kites/offer'] = () => ({
      funding: 'credit',
      endsAt: '2031-02-05T14:20:00Z',
    });
    server.routes['POST /projects/kites/publish'] = () => Object.assign(project, { state: 'active' });
    await openSheet();
    await press('Publish with my credit');
    await published();
  });
});

test('the paywall offers nothing to buy against a production server', async () => {
  server.routes['GET /health'] = () => ({ status: 'ok', mode: 'production' });
  await launchSignedIn('/premium');
  expect(await screen.findByText(/Purchases are not available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test('Restore does not tell a member who subscribed on another device that there is nothing', async () => {
  server.routes['GET /me'] = () => ({ ...ADA, isPremium: true, premiumUntil: '2031-02-05T14:20:00Z' });
  await launchSignedIn('/settings');
  await press(/Restore purchases/);
  expect(await screen.findByText(/Premium is already active/)).toBeOnTheScreen();
});
