import type { session as english } from '../en/session';

export const session: typeof english = {
  serverAddress: 'Serveradresse',
  organisation: 'Organisation',
  login: 'Anmeldename',
  loginHint: 'E-Mail oder Handynummer',
  password: 'Passwort',
  currentPassword: 'Aktuelles Passwort',
  newPassword: 'Neues Passwort',
  showTyped: 'Eingabe anzeigen',
  hideTyped: 'Eingabe verbergen',
  signIn: {
    subtitle: 'Außendienst, auch ohne Netz',
    action: 'Anmelden',
    later: 'Jetzt nicht',
    useCode: 'Neu hier oder Passwort vergessen?',
    reason: {
      pause:
        'Ihre Sitzung ist beendet. Ihre Einträge bleiben auf diesem Gerät und werden nach der Anmeldung gesendet.',
      expiry:
        'Dieses Gerät hat den Server seit 14 Tagen nicht erreicht. Melden Sie sich an, um weiterzuarbeiten. Ihre Einträge sind noch da.',
      lostPhone:
        'Dieses Gerät wurde als verloren gemeldet, daher wurden die Daten des Büros entfernt. Nicht gesendete Einträge bleiben bis zur nächsten Anmeldung derselben Person erhalten.',
    },
  },
  code: {
    title: 'Passwort wählen',
    subtitle: 'Geben Sie Ihren Code ein oder fordern Sie einen neuen an.',
    label: 'Code',
    ask: 'Neuen Code anfordern',
    asked:
      'Wenn es diesen Anmeldenamen gibt, ist ein Code unterwegs. Kommt keiner an, erhalten Sie ihn vom Büro.',
    action: 'Speichern und anmelden',
  },
  account: {
    title: 'Konto',
    role: 'Rolle',
    changePassword: 'Passwort ändern',
    otherDevices: 'Auf Ihren anderen Geräten müssen Sie sich neu anmelden.',
    passwordChanged: 'Passwort geändert',
    device: 'Dieses Gerät',
    language: 'Sprache',
    privacyPolicy: 'Datenschutzerklärung',
    version: 'Lintel, Version {{version}}',
  },
  signOut: {
    action: 'Abmelden',
    hint: 'Beim Abmelden werden zuerst Ihre Einträge gesendet. Danach werden alle Ihre Daten von diesem Gerät entfernt.',
    title: 'Abmelden und nicht gesendete Einträge verlieren?',
    message:
      'Folgendes hat das Büro nicht erreicht und würde endgültig gelöscht:\n\n{{losses}}',
    drafts_one: '{{count, number}} Besuchsentwurf',
    drafts_other: '{{count, number}} Besuchsentwürfe',
    pending_one: '{{count, number}} ausstehender Eintrag',
    pending_other: '{{count, number}} ausstehende Einträge',
    failed_one: '{{count, number}} fehlgeschlagener Eintrag',
    failed_other: '{{count, number}} fehlgeschlagene Einträge',
    confirm: 'Löschen und abmelden',
    stay: 'Angemeldet bleiben',
  },
};
