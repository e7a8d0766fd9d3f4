import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  invalid_input:
    'Einige Angaben sind ungültig. Prüfen Sie sie und versuchen Sie es erneut.',
  invalid_cursor:
    'Der Server kennt den Stand dieses Geräts nicht. Starten Sie den Abgleich erneut.',
  wrong_credentials: 'Organisation, Anmeldename oder Passwort ist falsch.',
  unauthenticated: 'Melden Sie sich erneut an, um fortzufahren.',
  forbidden: 'Dafür fehlt Ihnen die Berechtigung.',
  not_found:
    'Ein dafür nötiger Eintrag wurde entfernt oder ist Ihnen nicht mehr zugewiesen.',
  operation_id_reused:
    'Der Server hat bereits eine andere Fassung dieser Änderung.',
  id_taken: 'Das wurde bereits gespeichert.',
  server_restored:
    'Der Server wurde aus einer Sicherung wiederhergestellt. Ihre letzten Einträge werden erneut gesendet.',
  campaign_not_draft: 'Nur eine Kampagne im Entwurf kann gelöscht werden.',
  campaign_closed:
    'Diese Kampagne ist beendet. Neue Aufträge sind nicht mehr möglich.',
  address_in_use:
    'Zu dieser Adresse gibt es Aufträge. Sie kann nicht gelöscht werden.',
  customer_in_use:
    'Zu diesem Kunden gibt es Aufträge oder Besuche. Er kann nicht gelöscht werden.',
  customer_fixed:
    'Nach einem eingereichten Besuch lässt sich der Kunde nicht mehr ändern.',
  do_not_contact: 'Diese Adresse darf nicht kontaktiert werden.',
  undo_expired:
    'Nur die Planung kann „Nicht kontaktieren“ jetzt noch aufheben.',
  task_fixed: 'Ein gespeicherter Auftrag behält Kampagne und Adresse.',
  task_ended: 'Dieser Auftrag ist bereits angenommen oder storniert.',
  review_first:
    'Prüfen Sie den eingereichten Besuch, bevor Sie den Auftrag neu zuweisen.',
  visit_reviewed: 'Dieser Besuch wurde bereits geprüft.',
  visit_late:
    'Ein verspäteter Besuch kann nur angenommen oder verworfen werden.',
  visit_not_late: 'Nur ein verspäteter Besuch kann verworfen werden.',
  too_large: 'Das ist zu groß zum Senden. Kürzen Sie die längsten Texte.',
  file_too_large: 'Diese Datei ist größer als 15 MB.',
  file_type: 'Nur PDF-Dateien und Bilder können angehängt werden.',
  file_mismatch: 'Die Datei kam beschädigt an.',
  record_incomplete:
    'Dieser Eintrag wurde gelöscht, oder ihm fehlt ein Pflichtfeld.',
  customer_elsewhere: 'Dieser Kunde gehört zu einer anderen Adresse.',
  assignee_unavailable:
    'Aufträge können nur an aktive Personen im Außendienst gehen.',
  visit_incomplete: 'In diesem Besuch fehlen Pflichtangaben.',
  rate_limited:
    'Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  internal: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
  unreachable: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung.',
  insecure_server: 'Die Serveradresse muss mit https:// beginnen.',
  disk_full:
    'Der Speicher dieses Geräts ist voll, daher wurde das nicht gespeichert. Schaffen Sie Platz und versuchen Sie es erneut.',
  newer_database:
    'Eine neuere Version von Lintel hat die Daten auf diesem Gerät gespeichert. Aktualisieren Sie die App.',
  file_missing: 'Diese Datei ist nicht mehr auf dem Gerät.',
  file_unreadable: 'Diese Datei konnte nicht gelesen werden.',
  not_an_image: 'Bei dieser Frage sind nur Bilder möglich.',
  draft_exists:
    'Zu diesem Auftrag gibt es schon einen Entwurf. Reichen Sie ihn zuerst ein oder löschen Sie ihn.',
  no_viewer:
    'Keine App auf diesem Gerät kann diese Datei öffnen. Installieren Sie einen PDF-Betrachter und versuchen Sie es erneut.',
  too_many_files: 'Pro Besuch sind höchstens 20 Fotos und Dateien möglich.',
  wrong_code:
    'Dieser Code ist falsch, verbraucht oder abgelaufen. Fordern Sie einen neuen an.',
  wrong_password: 'Das aktuelle Passwort ist falsch.',
  device_lost:
    'Dieses Gerät wurde als verloren gemeldet. Melden Sie sich erneut an, um es zu nutzen.',
  login_taken: 'Diesen Anmeldenamen hat in Ihrer Organisation schon jemand.',
  last_planner:
    'Die letzte aktive Person in der Planung kann nicht deaktiviert werden.',
  erased: 'Die Daten dieser Person wurden gelöscht.',
};
