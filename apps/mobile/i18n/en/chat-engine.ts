export const chatEngine = {
  pageTitle: 'Chat encryption',
  deviceName: { ios: 'iPhone or iPad', android: 'Android device', web: 'Web browser' },
  unavailable: {
    'other-tab': 'Chats and calls are open in another tab. Close it to use them here.',
    insecure: 'Chats and calls need a secure address: https, or localhost.',
    failed: 'Encryption could not start on this device. Try again.',
  },
  refusal: {
    'not-ready': 'This device has no chat keys yet. Connect to the internet and try again.',
    'needs-recovery': 'This device does not have your chat keys. Recover them first.',
    'wrong-passphrase': 'That is not your recovery passphrase.',
    'no-passphrase': 'You have no recovery passphrase. Verify from another device, or reset your keys.',
    'passphrase-length': 'A passphrase has {{passphrase.min}} to {{passphrase.max}} characters.',
    'identity-changed': 'Someone in this chat has new keys. Accept the change in the chat first.',
    'untrusted-device': 'The other device is not verified by its owner, or its app is out of date.',
    'text-length': 'A message has 1 to {{textLength}} characters.',
    'file-too-large': 'A file may be up to {{megabytes}} MB.',
    'file-unreadable': 'This file could not be opened.',
    'outbox-full': 'This device holds {{outbox}} unsent messages. Let them send, or discard some.',
  },
} as const;
