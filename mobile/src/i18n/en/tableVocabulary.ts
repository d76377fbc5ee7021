import type { KindFields, KindName } from '@tendfold/core/items'

// What the importer recognizes in a table. None of it is shown. Each list is separated by commas, likeliest first.

type ByField = { [Kind in KindName]?: { [Field in keyof KindFields<Kind>]?: string } }

const NOTES = 'note, comments, comment, remarks, remark, memo'
const PHONE =
  'phone number, phone no, telephone, telephone number, tel, mobile, mobile phone, cell, cell phone, home phone, work phone, office phone, business phone, phone 1, phone 1 value'
const DUE = 'due, due on, due by, date due, next due, deadline, date, when'
const RESPONSIBLE = 'assignee, assigned, responsible, who, person, owner'

/** Beside a field's own label and name. */
export const HEADINGS: ByField = {
  contact: {
    name: 'full name, contact name, display name, contact, person, who, provider',
    category: 'type, kind, group',
    relationship: 'role, relation, specialty, speciality, job title',
    emergencyContact: 'emergency, ice',
    organization: 'organisation, organization name, company, practice, clinic, hospital, business',
    phone: `${PHONE}, number`,
    email: 'email address, mail, email 1 value',
    address: 'street address, home address, mailing address, location',
    notes: NOTES,
  },
  medication: {
    name: 'medication, medication name, medicine, medicine name, drug, drug name, med, medications, medicines, meds',
    dose: 'dosage, strength, how much, amount',
    schedule:
      'how often, frequency, when, when to take, when taken, directions, instructions, timing, times of day, time of day, times, time, sig',
    purpose: 'what for, for, used for, taken for, reason, condition, indication, why',
    startDate: 'started, date started, started on, start, since, from',
    stopDate: 'stopped, date stopped, stopped on, stop, end date, ended, end, until',
    active: 'still taking, taking, current, status',
    prescriptionNumber: 'prescription no, rx number, rx no, rx',
    runsOutOn: 'runs out, refill due, next refill, refill by',
    notes: NOTES,
  },
  emergencyFact: { label: 'fact, topic, what, item, type', value: 'detail, answer, description, information, info' },
  insurance: {
    plan: 'plan name, insurance, insurer, insurance company, carrier, company, provider, name',
    memberNumber: 'member id, member no, member, policy number, policy no, policy, id',
    groupNumber: 'group id, group no, group',
    phone: PHONE,
  },
  bill: {
    payee: 'bill, pay to, company, vendor, name, what, description',
    amount: 'amount due, cost, price, payment, total',
    dueAt: DUE,
    autopay: 'automatic, direct debit',
    assigneeName: `paid by, assigned to, ${RESPONSIBLE}`,
    notes: NOTES,
  },
  account: {
    institution: 'bank, bank name, financial institution, company, provider, name, account name',
    accountType: 'type, kind',
    accountNumber: 'account no, acct number, acct no, iban, number, acct, account, card number, policy number',
    contactPhone: PHONE,
    websiteUrl: 'url, web, site, web address, link',
    username: 'user, user id, login, login id, sign-in',
    password: 'pass, pwd, pw',
    notes: NOTES,
  },
  task: {
    title: 'task, task name, to do, chore, what, job, name, item, description',
    assigneeName: RESPONSIBLE,
    dueAt: DUE,
    status: 'done, completed, complete',
    notes: `${NOTES}, details`,
  },
  document: {
    title: 'document, document name, name, paper, what, item, description',
    docType: 'document type, kind, category',
    issuedDate: 'issued, issued on, issue date, signed, date signed, dated, date',
    expiryDate: 'expires, expires on, expiry, expiration, expiration date, valid until',
    originalLocation: 'location, where, where kept, kept, original, stored',
    notes: NOTES,
  },
}

export const PARTS: ByField = {
  contact: {
    name: 'first name, given name, first, middle name, last name, family name, surname, last',
    address: 'street, address 1, address 2, city, town, state, zip, zip code, postcode, postal code, country',
  },
  medication: { dose: 'unit, units' },
}

/** Beside a choice's own label. */
export const CHOICES: Record<string, string> = {
  doctor: 'dr, physician, gp',
  home_aide: 'aide, caregiver, carer',
  financial_advisor: 'financial adviser',
  neighbor: 'neighbour',
  family_friend: 'family, friend, relative',
  power_of_attorney: 'poa',
  medical_directive: 'advance directive, living will',
  identity: 'id',
  open: 'to do, no, n, false',
  done: 'complete, completed, finished, yes, y, true, x, ✓, ✔',
}

export const YES = 'yes, y, true, 1, x, ✓, ✔, on, active, current, taking'
export const NO = 'no, n, false, 0, off, stopped, inactive, discontinued'
export const NOTHING = '-, n/a, none, null, unknown, ongoing'
export const MONTHS = 'january, february, march, april, may, june, july, august, september, october, november, december'
export const DATE_FILLER = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of|the|at)\b|(?<=\d)(?:st|nd|rd|th)\b/g

export const SECRET_HEADING =
  /pass(?:word|wd|code|phrase|port|key)|secret|secur|log.?[io]n|sign.?in|user.?(?:name|id)|credential|account|routing|combination|maiden|memorable|recovery|(?<!zip.?|post.?|postal.?|area.?)code|\b(?:pins?|p\W?w|pwd|pass|user|ssn?|social|tax id|tin|cvv|cvc|iban|acct|card|key|token|otp|answer|combo|alarm|safe|lock.?box)\b/i
export const SECRET_CELL =
  /\b(?:password|passcode|pwd|ssn|cvv)\b|\b(?:pin|code)\W{0,3}\d{3}|\b\d{3}-\d\d-\d{4}\b|\b(?:\d{4}[ -]?){3}\d{3,4}\b/i
export const HARMLESS_HEADINGS =
  'branch, address, owner, account holder, contact, contact name, advisor, beneficiary, purpose, description, opened, currency'
