import { storeDue } from '@tendfold/core/items'
import { add, type Household } from './household'

export async function fillFinancialVault(home: Household): Promise<void> {
  const checking = await add(home, 'financial', 'account', {
    institution: 'Harbor Savings Bank',
    accountType: 'Checking',
    accountNumber: '0042 7719 3058',
    contactPhone: '(555) 010-0100',
    websiteUrl: 'harborsavings.example',
    username: 'rweiss38',
    password: 'lilac-Teapot-61',
    notes: 'The pension arrives on the 3rd. Utilities are paid from here.',
  })
  await add(home, 'financial', 'account', {
    institution: 'Cho & Partners',
    accountType: 'Retirement account',
    accountNumber: 'IRA-552-9914',
    contactPhone: '(555) 010-0110',
  })
  await add(home, 'financial', 'account', {
    institution: 'Northfield Mutual',
    accountType: 'Long-term care insurance',
    accountNumber: 'LTC 88 204 617',
    websiteUrl: 'northfield.example',
  })
  const repeat = { rule: 'FREQ=MONTHLY' }
  await add(home, 'financial', 'bill', {
    payee: 'Electricity',
    amount: '$140',
    dueAt: storeDue({ day: home.day(0), repeat }),
    assigneeName: 'Sam',
    accountId: checking,
  })
  await add(home, 'financial', 'bill', {
    payee: 'Supplement plan',
    amount: '$212',
    dueAt: storeDue({ day: home.day(20), repeat }),
    autopay: true,
    accountId: checking,
  })
}
