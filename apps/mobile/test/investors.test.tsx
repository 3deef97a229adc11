import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn } from './support/app';
import { server } from './support/server';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const ID = '00000000-0000-4000-8000-0000000000aa';
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a shortlist note keeps overlong text, and asks before replacing another device’s', async () => {
  const item = {
    projectId: ID,
    project: { ended: true, title: 'Tidal pumps', logoUrl: null, closeReason: 'funded' },
    expiresAt: '2026-01-03T12:00:00Z',
    savedAt: '2026-01-01T12:00:00Z',
    status: 'watching',
    note: 'First',
    update: null,
  };
  const counts = { watching: 1, talking: 0, invested: 0, passed: 0 };
  Object.assign(server.routes, {
    'GET /shortlist': () => ({ items: [{ ...item }], nextCursor: null, counts }),
    [`GET /shortlist/${ID}`]: () => ({ ...item }),
    [`PUT /shortlist/${ID}`]: ({ body }) => Object.assign(item, body),
  });
  await launchSignedIn('/projects?page=shortlist');
  expect(await screen.findByText(/Closed: .?funded/)).toBeOnTheScreen();
  await press(/^Note on/);

  const field = await screen.findByLabelText('Your note');
  fireEvent.changeText(field, 'x'.repeat(2001));
  await press('Save');
  expect(await screen.findByText('The note can have at most 2,000 characters')).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('x'.repeat(2001));

  fireEvent.changeText(field, 'From this phone');
  item.note = 'From the laptop';
  await press('Save');
  expect(await screen.findByRole('radio', { name: /From the laptop/ })).toBeOnTheScreen();
  expect(server.requestsTo(`PUT /shortlist/${ID}`)).toEqual([]);
  await press(/From this phone/, 'radio');
  await press(/^Keep/);
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Your note')).toBeNull());
  expect(item.note).toBe('From this phone');
});
