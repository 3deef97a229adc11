import { shareAsync } from 'expo-sharing';
import { localFiles } from '@/services/chat/local-files';
import { saveFile } from '@/services/save-file';

const mockDisk = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = require('node:path').join(...parts.map((part) => part.uri ?? part));
    }
    create = () => mockDisk.add(this.uri);
    write() {}
    delete = () => mockDisk.forEach((uri) => uri.startsWith(`${this.uri}/`) && mockDisk.delete(uri));
  }
  return { Paths: { cache: '/cache' }, Directory: Entry, File: Entry };
});

test('opened and saved files go when the chat’s files are cleared, whatever their names', async () => {
  await saveFile('Årsbokslut 2026.pdf', 'decrypted', 'application/pdf');
  expect(shareAsync.mock.calls[0][0]).toMatch(/\/Årsbokslut 2026\.pdf$/);
  localFiles.write({ name: '../../../elsewhere.jpg', mimeType: 'image/jpeg' }, '');
  expect(mockDisk.size).toBe(2);
  localFiles.clear();
  expect([...mockDisk]).toEqual([]);
});
