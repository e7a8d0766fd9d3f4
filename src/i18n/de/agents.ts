import type { agents as english } from '../en/agents';

export const agents: typeof english = {
  name: 'Name',
  open: 'Offene Aufträge',
  overdue: 'Überfällig',
  status: 'Status',
  lastSync: 'Letzter Abgleich',
  never: 'Noch nie',
  unknownOffline: 'Offline nicht bekannt',
  access: 'Zugang',
  search: 'Person suchen',
  show: 'Anzeigen',
  group: {
    agent: 'Außendienst',
    planner: 'Planung',
    deactivated: 'Deaktiviert',
  },
  standing: {
    active: 'Aktiv',
    invited: 'Eingeladen',
    deactivated: 'Deaktiviert',
  },
  people_one: '{{count, number}} Person',
  people_other: '{{count, number}} Personen',
  openTasks_one: '{{count, number}} offener Auftrag',
  openTasks_other: '{{count, number}} offene Aufträge',
  overdueTasks: '{{count, number}} überfällig',
  noAgents: {
    title: 'Noch niemand im Außendienst',
    hint: 'Laden Sie Ihr Team ein und weisen Sie ihm dann Aufträge zu.',
  },
  noneDeactivated: {
    title: 'Niemand ist deaktiviert',
    hint: 'Wer ausgeschieden ist, steht hier und kann reaktiviert werden.',
  },
  invite: {
    action: 'Einladen',
    title: 'Person einladen',
    loginInvalid:
      'Geben Sie eine E-Mail-Adresse ein oder eine Handynummer mit Ländervorwahl, etwa +49.',
    roleHint:
      'Die Planung sieht alle Daten der Organisation und verwaltet das Team.',
    send: 'Einladung senden',
  },
  code: {
    action: 'Neuer Anmeldecode',
    hint: 'Legt das erste Passwort fest oder ersetzt ein vergessenes.',
    link: 'Link',
    sent: {
      title: 'Code gesendet',
      message:
        'Ein Code ist unterwegs an {{login}}. Er gilt einmal, bis {{until}}.',
    },
    passOn: {
      title: 'Code weitergeben',
      message:
        'Es wurde keine Nachricht gesendet. Geben Sie den Code selbst an {{name}} weiter. Er wird nur jetzt angezeigt und gilt einmal, bis {{until}}.',
    },
  },
  lost: {
    action: 'Verlorenes Handy abmelden',
    hint: 'Entfernt die Daten des Büros vom Handy und sperrt die App.',
    title: 'Geräte von {{name}} abmelden?',
    message:
      'Sobald ein Gerät den Server erreicht, löscht es die Daten des Büros und sperrt die App. Nicht gesendete Einträge bleiben dort bis zur nächsten Anmeldung. Auf einem anderen Handy ist die Anmeldung sofort möglich. Weil auf dem verlorenen Handy noch Nachrichten ankommen könnten, gibt künftig das Büro jeden Code selbst weiter.',
    confirm: 'Geräte abmelden',
    done: 'Geräte abgemeldet',
  },
  deactivate: {
    action: 'Deaktivieren',
    hint: 'Für Personen, die ausgeschieden sind. Ihre Besuche bleiben erhalten.',
    title: '{{name}} deaktivieren?',
    message:
      'Anmeldung und Abgleich sind dann nicht mehr möglich. Was seit dem letzten Abgleich erfasst wurde, bleibt auf dem Handy und kommt erst nach einer Reaktivierung an.',
    handOver_one: '{{count, number}} offenen Auftrag übergeben an',
    handOver_other: '{{count, number}} offene Aufträge übergeben an',
    nobody: 'Vorerst niemanden',
    confirm: 'Jetzt deaktivieren',
    done: '{{name}} ist deaktiviert',
  },
  reactivate: {
    action: 'Reaktivieren',
    hint: 'Nach der nächsten Anmeldung kommen auch die nicht gesendeten Einträge an.',
    done: '{{name}} kann sich wieder anmelden',
  },
  audit: {
    title: 'Protokoll',
    subtitle: 'Wer was getan hat, Neuestes zuerst',
    operator: 'Serverbetrieb',
    older: 'Ältere',
    newer: 'Neuere',
    actions: {
      user_added: '{{name}} wurde hinzugefügt',
      user_deactivated: '{{name}} wurde deaktiviert',
      user_reactivated: '{{name}} wurde reaktiviert',
      code_issued: 'Für {{name}} wurde ein Anmeldecode erstellt',
      password_set: '{{name}} hat mit einem Code ein Passwort festgelegt',
      password_changed: '{{name}} hat das Passwort geändert',
      devices_lost: 'Die Geräte von {{name}} wurden als verloren abgemeldet',
      key_created: 'Der API-Schlüssel „{{name}}“ wurde erstellt',
      key_revoked: 'Der API-Schlüssel „{{name}}“ wurde gesperrt',
      visits_exported: 'Besuche wurden exportiert',
      campaign_exported: 'Besuche aus {{name}} wurden exportiert',
      customer_exported: 'Alle Daten zu {{name}} wurden exportiert',
      consent_withdrawn: 'Eine Einwilligung ({{name}}) wurde widerrufen',
      customer_erased: 'Die Daten zu {{name}} wurden gelöscht',
    },
  },
};
