const en = {
  title: 'Consent receipt',
  address: 'Address',
  campaign: 'Campaign',
  agent: 'Recorded by',
  consents: 'Consents',
  consent: (number: number, version: number, isMandatory: boolean) =>
    `Consent ${number} · version ${version} · ${isMandatory ? 'required' : 'optional'}`,
  given: (name: string, when: string) => `☑ Agreed by ${name} on ${when}`,
  notGiven: '☐ Not agreed',
  withdrawn: (when: string) => `Withdrawn on ${when}`,
  someWithdrawn: 'A consent on this receipt has since been withdrawn.',
  answers: 'Outcome and answers',
  outcome: 'Outcome',
  tier: 'Service tier',
  yes: 'Yes',
  no: 'No',
  signature: 'Signature',
  signed: (name: string, when: string) => `Signed by ${name} on ${when}`,
  unprintable: 'The image cannot be printed. It is attached to this file.',
  received: (when: string) => `The server received the visit on ${when}.`,
  wrongClock: (when: string) =>
    `The device’s clock was wrong. By the server’s clock, this was signed on ${when}.`,
  seal: 'SHA-256',
  sealExplained:
    'The server computed this when the visit arrived. It covers the address, the consents, the outcome, the tier, the answers and the signature’s image. To check it, save the two files attached to this PDF and run:',
  sealBroken:
    'What is stored no longer matches this value. Do not rely on this receipt.',
  footer: (visitId: string, page: number, pages: number) =>
    `Page ${page} of ${pages} · Reference ${visitId}`,
};
export type Words = typeof en;

const de: Words = {
  title: 'Einwilligungsnachweis',
  address: 'Adresse',
  campaign: 'Kampagne',
  agent: 'Aufgenommen von',
  consents: 'Einwilligungen',
  consent: (number, version, isMandatory) =>
    `Einwilligung ${number} · Version ${version} · ${isMandatory ? 'erforderlich' : 'freiwillig'}`,
  given: (name, when) => `☑ Erteilt von ${name} am ${when}`,
  notGiven: '☐ Nicht erteilt',
  withdrawn: when => `Widerrufen am ${when}`,
  someWithdrawn:
    'Eine Einwilligung auf diesem Nachweis wurde inzwischen widerrufen.',
  answers: 'Ergebnis und Antworten',
  outcome: 'Ergebnis',
  tier: 'Tarif',
  yes: 'Ja',
  no: 'Nein',
  signature: 'Unterschrift',
  signed: (name, when) => `Unterschrieben von ${name} am ${when}`,
  unprintable: 'Das Bild lässt sich nicht drucken. Es hängt dieser Datei an.',
  received: when => `Der Server hat den Besuch am ${when} erhalten.`,
  wrongClock: when =>
    `Die Uhr des Geräts ging falsch. Nach der Uhr des Servers wurde am ${when} unterschrieben.`,
  seal: 'SHA-256',
  sealExplained:
    'Der Server hat diesen Wert beim Eingang des Besuchs berechnet. Er umfasst Adresse, Einwilligungen, Ergebnis, Tarif, Antworten und das Bild der Unterschrift. Zur Prüfung die beiden Anhänge dieser PDF-Datei speichern und ausführen:',
  sealBroken:
    'Die gespeicherten Daten passen nicht mehr zu diesem Wert. Auf diesen Nachweis ist kein Verlass.',
  footer: (visitId, page, pages) =>
    `Seite ${page} von ${pages} · Referenz ${visitId}`,
};

export const WORDS = { en, de };
