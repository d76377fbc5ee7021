export const incoming = {
  title: 'Add to Tendfold',
  unnamed: 'Received file',
  whose: 'Who is it for?',
  forRelative: 'For {{name}}',
  importFor: 'Import for {{name}}',
  otherRelative: 'Change',
  newDocument: 'New document',
  newDocumentHint: 'In the Document Vault',
  search: 'Find an item or visit to attach it to',
  attachIn: 'Attach in {{section}}',
  noMatch: 'Nothing matches. Try another word.',
  attached: '“{{name}}” was attached.',
  saving: 'Encrypting…',
  failedTitle: 'This file was not added',
  unreadable: 'Tendfold could not read it. Save it on this phone, then open it in Tendfold again.',
  nowhereTitle: 'There is nowhere to put it yet',
  nowhere: 'Add a relative, or ask for a section that you can edit. Then open the file again.',
  noCalendar: 'Add a relative, or ask for a Calendar that you can edit. Then open the file again.',
} as const

export const copyTo = {
  button: 'Copy to another relative',
  title: 'Copy to',
  message: 'Its files are copied too. Later changes to one do not reach the other.',
  messageWithout:
    'Its files are copied too, but “{{fields}}” is left empty. Later changes to one do not reach the other.',
  sharedWith_one: 'Shared with {{count}} person',
  sharedWith_other: 'Shared with {{count}} people',
  othersSee: 'Everyone who has this section will see it',
  done: 'Copied to {{name}}.',
  show: 'Show',
} as const
