import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { LegalTexts } from '../../src/account/legal-texts';
import { Settings } from '../../src/common/settings';
import { useTestApi } from '../support/test-api';

const folder = mkdtempSync(join(tmpdir(), 'legal-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const AS_WINDOWS_SAVES_IT =
  '\ufeff# Conditions générales\r\n\r\nThese lines were\r\nwrapped by an editor.\r\n\r\n## Fees\r\nThere are two:\r\n- listing\r\n- premium\r\n';
const api = useTestApi({ TERMS_FILE: fileWith('terms.md', AS_WINDOWS_SAVES_IT) });

test('a stranger reads the operator’s own terms beside the product’s privacy text', async () => {
  expect((await api.stranger.get('/legal/terms').expect(200)).body.sections).toEqual([
    { heading: 'Conditions générales', markdown: 'These lines were wrapped by an editor.' },
    { heading: 'Fees', markdown: 'There are two:\n- listing\n- premium' },
  ]);
  expect((await api.stranger.get('/legal/privacy').expect(200)).text).toContain('24 months');
  await api.stranger.get('/legal/cookies').expect(400);
});

test.each([
  ['missing', () => join(folder, 'nowhere.md')],
  ['not UTF-8', () => fileWith('latin.md', Buffer.from('Données', 'latin1'))],
])('a file that is %s stops the start', (_, path) => {
  expect(() => new LegalTexts(new Settings({ PRIVACY_FILE: path() }))).toThrow(
    'PRIVACY_FILE must name a UTF-8 text file',
  );
});
