import type { AuditAction } from '../../../domain/audit';

export const agents = {
  name: 'Name',
  open: 'Open tasks',
  overdue: 'Overdue',
  status: 'Status',
  lastSync: 'Last sync',
  never: 'Never',
  unknownOffline: 'Not known offline',
  access: 'Access',
  search: 'Search by name or login',
  show: 'Show',
  group: { agent: 'Agents', planner: 'Planners', deactivated: 'Deactivated' },
  standing: {
    active: 'Active',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  people_one: '{{count, number}} person',
  people_other: '{{count, number}} people',
  openTasks_one: '{{count, number}} open task',
  openTasks_other: '{{count, number}} open tasks',
  overdueTasks: '{{count, number}} overdue',
  noAgents: {
    title: 'No agents yet',
    hint: 'Invite the people who go to the doors, then give them tasks.',
  },
  noneDeactivated: {
    title: 'Nobody is deactivated',
    hint: 'People who have left are listed here, and can be reactivated.',
  },
  invite: {
    action: 'Invite',
    title: 'Invite someone',
    loginInvalid:
      'Enter an e-mail address, or a mobile number with its country code, such as +49.',
    roleHint:
      'Planners see all of the organisation’s data, and manage its people.',
    send: 'Send invitation',
  },
  code: {
    action: 'New sign-in code',
    hint: 'Sets a first password, or replaces a forgotten one.',
    link: 'Link',
    sent: {
      title: 'Code sent',
      message:
        'A code is on its way to {{login}}. It works once, until {{until}}.',
    },
    passOn: {
      title: 'Pass this code on',
      message:
        'No message was sent, so give this to {{name}} yourself. It is shown only now, and works once, until {{until}}.',
    },
  },
  lost: {
    action: 'Sign out a lost phone',
    hint: 'Removes the office’s data from the phone, and locks it.',
    title: 'Sign out the devices of {{name}}?',
    message:
      'Each drops the office’s data and locks when it next reaches the server. Work that it never sent waits there for their next sign-in. They can sign in on another phone at once. Since the lost one may receive their messages, a planner passes on any code from now on.',
    confirm: 'Sign out devices',
    done: 'Devices signed out',
  },
  deactivate: {
    action: 'Deactivate',
    hint: 'For someone who has left. Their visits stay.',
    title: 'Deactivate {{name}}?',
    message:
      'They can no longer sign in or sync. Work done since their last sync stays on their phone, and arrives only after a reactivation.',
    handOver_one: 'Hand {{count, number}} open task to',
    handOver_other: 'Hand {{count, number}} open tasks to',
    nobody: 'Nobody for now',
    confirm: 'Deactivate now',
    done: '{{name}} is deactivated',
  },
  reactivate: {
    action: 'Reactivate',
    hint: 'They can sign in again, and their unsent work then arrives.',
    done: '{{name}} can sign in again',
  },
  audit: {
    title: 'Audit trail',
    subtitle: 'Who did what, the newest first',
    operator: 'Server operator',
    older: 'Older',
    newer: 'Newer',
    actions: {
      user_added: '{{name}} was added',
      user_deactivated: '{{name}} was deactivated',
      user_reactivated: '{{name}} was reactivated',
      code_issued: 'A sign-in code was issued for {{name}}',
      password_set: '{{name}} set a password with a code',
      password_changed: '{{name}} changed their password',
      devices_lost: 'The devices of {{name}} were signed out as lost',
      key_created: 'The API key “{{name}}” was created',
      key_revoked: 'The API key “{{name}}” was revoked',
      visits_exported: 'Visits were exported',
      campaign_exported: 'Visits of {{name}} were exported',
      customer_exported: 'All that is held on {{name}} was exported',
      consent_withdrawn: 'A consent given at {{name}} was withdrawn',
      customer_erased: 'The data of {{name}} was erased',
    } satisfies Record<AuditAction, string>,
  },
};
