export const lock = {
  title: 'Tendfold is locked',
  message: 'Use your face, fingerprint or passcode.',
  unlock: 'Unlock',
  reasons: {
    unlock: 'Unlock Tendfold',
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
    loosen: 'Let Tendfold stay unlocked for longer',
    show: 'Show this hidden detail',
    copy: 'Copy this hidden detail',
    invite: 'Share the Financial Vault',
    erase: 'Erase your account',
  },
  settings: {
    heading: 'Privacy',
    enabled: 'App lock',
    how: 'Opens with your face, fingerprint or passcode.',
    timeout: 'Lock when I leave',
    immediately: 'Immediately',
    after_one: 'After {{count}} minute',
    after_other: 'After {{count}} minutes',
    footnote: 'With the lock on, Tendfold also asks before it shows or copies a password or an account number.',
  },
  noPasscode: {
    title: 'Set a passcode first',
    message:
      'The app lock uses this phone’s passcode, and it has none. Set one in the phone’s settings, then try again.',
  },
  gone: {
    title: 'The app lock is off',
    message:
      'This phone no longer has a passcode, so Tendfold cannot lock. Everything is still here. To protect it again, set a passcode and turn on App lock in Settings.',
    carryOn: 'Continue',
  },
} as const
