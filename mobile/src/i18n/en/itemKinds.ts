import type { KindFields, KindName } from '@tendfold/core/items'
import { medicalKinds } from './medicalKinds'

type FieldWords<Field> = {
  label: string
  hint?: string
  /** What a required field says when it is left empty. */
  missing?: string
  /** How the value reads in a one-line summary, where no label explains it. */
  brief?: string
} & (Field extends { choices: readonly (infer Choice extends string)[] }
  ? { choices: Record<Choice, string> }
  : unknown)

type KindWords<Name extends KindName> = Record<'name' | 'plural' | 'new' | 'edit' | 'delete', string> & {
  /** Above the form that edits one. */
  editHint?: string
  fields: { [Field in keyof KindFields<Name>]: FieldWords<KindFields<Name>[Field]> }
}

export const kinds = {
  contact: {
    name: 'Contact',
    plural: 'Contacts',
    new: 'New contact',
    edit: 'Edit contact',
    delete: 'Delete contact',
    fields: {
      name: { label: 'Name', missing: 'Enter the name of the person or place.' },
      category: {
        label: 'Category',
        choices: {
          doctor: 'Doctor',
          therapist: 'Therapist',
          pharmacy: 'Pharmacy',
          home_aide: 'Home aide',
          financial_advisor: 'Financial advisor',
          neighbor: 'Neighbor',
          family_friend: 'Family or friend',
          other: 'Other',
        },
      },
      relationship: { label: 'Relationship or role', hint: 'Such as “Daughter” or “Cardiologist”.' },
      emergencyContact: { label: 'Emergency contact', hint: 'Listed first, and in the emergency summary.' },
      organization: { label: 'Organization' },
      phone: { label: 'Phone' },
      email: { label: 'Email' },
      address: { label: 'Address' },
      notes: { label: 'Notes' },
    },
  },
  medication: {
    name: 'Medication',
    plural: 'Medications',
    new: 'New medication',
    edit: 'Edit medication',
    editHint: 'For the dose, its times and its dates, go back and use Change dose, Stop or Correct a mistake.',
    delete: 'Delete medication',
    fields: {
      name: { label: 'Name', missing: 'Enter the name on the label.' },
      dose: { label: 'Dose', hint: 'As on the label, such as 10 mg.', missing: 'Enter the dose, such as 10 mg.' },
      times: {
        label: 'Times of day',
        choices: { morning: 'Morning', noon: 'Noon', evening: 'Evening', bedtime: 'Bedtime', asNeeded: 'As needed' },
      },
      schedule: { label: 'Schedule', hint: 'Any other directions, such as “With food”.' },
      purpose: { label: 'What it is for', hint: 'Such as “Blood pressure”.' },
      prescriberContactId: { label: 'Prescribed by' },
      startDate: { label: 'Start date' },
      stopDate: { label: 'Stop date', hint: 'After this day it is listed as stopped.' },
      active: { label: 'Still being taken' },
      notes: { label: 'Notes' },
      pharmacy: { label: 'Pharmacy' },
      prescriptionNumber: { label: 'Prescription number' },
      runsOutOn: { label: 'Runs out on', hint: 'It shows in Coming up 7 days before.' },
      refilledOn: { label: 'Refilled' },
      periods: { label: 'Doses' },
      stops: { label: 'Stopped' },
      resumes: { label: 'Resumed' },
    },
  },
  emergencyFact: {
    name: 'Emergency fact',
    plural: 'Emergency facts',
    new: 'New fact',
    edit: 'Edit fact',
    delete: 'Delete fact',
    fields: {
      label: {
        label: 'Label',
        hint: 'Such as “Allergy” or “Blood type”.',
        missing: 'Say what this is, such as “Allergy”.',
      },
      value: {
        label: 'Details',
        hint: 'Such as “Penicillin” or “O positive”.',
        missing: 'Enter what someone should know, such as “Penicillin”.',
      },
    },
  },
  ...medicalKinds,
  bill: {
    name: 'Bill',
    plural: 'Bills',
    new: 'New bill',
    edit: 'Edit bill',
    delete: 'Delete bill',
    fields: {
      payee: {
        label: 'Payee',
        hint: 'Who is paid, or what for, such as “Electricity”.',
        missing: 'Say who is paid, or what for.',
      },
      amount: { label: 'Amount', hint: 'Such as “$140” or “about $60”.' },
      dueAt: { label: 'Due date', hint: 'Choose a date, and it can repeat and remind.', brief: 'Due {{value}}' },
      autopay: { label: 'Autopay', hint: 'It is paid by itself, so it is never overdue.' },
      assigneeName: { label: 'Who pays' },
      assigneeId: { label: 'Taken by' },
      accountId: { label: 'Paid from' },
      notes: { label: 'Notes', hint: 'Notes are not hidden on screen, so keep passwords out of them.' },
    },
  },
  account: {
    name: 'Account',
    plural: 'Accounts',
    new: 'New account',
    edit: 'Edit account',
    delete: 'Delete account',
    fields: {
      institution: { label: 'Institution', missing: 'Enter the name of the bank or company.' },
      accountType: { label: 'Account type', hint: 'Such as checking, pension or credit card.' },
      accountNumber: { label: 'Account number', missing: 'Enter the account number.' },
      contactPhone: { label: 'Phone' },
      websiteUrl: { label: 'Website' },
      username: { label: 'Username' },
      password: { label: 'Password' },
      notes: { label: 'Notes', hint: 'Notes are not hidden on screen, so keep passwords out of them.' },
    },
  },
  task: {
    name: 'Task',
    plural: 'Tasks',
    new: 'New task',
    edit: 'Edit task',
    delete: 'Delete task',
    fields: {
      title: { label: 'Title', missing: 'Say what needs doing.' },
      assigneeName: { label: 'Assigned to' },
      assigneeId: { label: 'Taken by' },
      dueAt: { label: 'Due date', hint: 'Choose a date, and it can repeat and remind.', brief: 'Due {{value}}' },
      status: { label: 'Status', choices: { open: 'Open', done: 'Done' } },
      doneAt: { label: 'Finished' },
      doneByName: { label: 'Finished by' },
      doneById: { label: 'Finished by' },
      notes: { label: 'Notes' },
    },
  },
  document: {
    name: 'Document',
    plural: 'Documents',
    new: 'New document',
    edit: 'Edit document',
    delete: 'Delete document',
    fields: {
      title: { label: 'Title', missing: 'Give the document a title.' },
      docType: {
        label: 'Type',
        choices: {
          will: 'Will',
          insurance: 'Insurance',
          power_of_attorney: 'Power of attorney',
          medical_directive: 'Medical directive',
          identity: 'Identity paper',
          other: 'Other',
        },
      },
      issuedDate: { label: 'Date issued', brief: 'Issued {{value}}' },
      expiryDate: { label: 'Expiry date', hint: 'It shows in Coming up 30 days before.', brief: 'Expires {{value}}' },
      originalLocation: {
        label: 'Where the original is kept',
        hint: 'Such as “Hall desk, top drawer”.',
        brief: 'Original: {{value}}',
      },
      notes: { label: 'Notes' },
    },
  },
} as const satisfies { [Name in KindName]: KindWords<Name> }
