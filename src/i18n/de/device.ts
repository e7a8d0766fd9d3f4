import type { device as english } from '../en/device';

export const device: typeof english = {
  chooseDate: 'Datum wählen',
  clearDate: '{{label}} leeren',
  notificationChannel: 'Aufträge',
  camera: {
    close: 'Kamera schließen',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    take: 'Foto aufnehmen',
    retake: 'Neu aufnehmen',
    use: 'Foto verwenden',
    photo: 'Das eben aufgenommene Foto',
    failed:
      'Die Kamera funktioniert nicht. Schließen Sie andere Apps, die sie nutzen, und öffnen Sie sie erneut.',
  },
  tab: {
    taken: {
      title: 'Lintel ist in einem anderen Tab geöffnet',
      hint: 'Lintel läuft immer nur in einem Tab. Entwürfe und Ungesendetes bleiben erhalten. Speichern Sie dort zuerst offene Bearbeitungen.',
    },
    handedOver: {
      title: 'Lintel läuft jetzt in einem anderen Tab',
      hint: 'Entwürfe und Ungesendetes finden Sie dort. Sie können diesen Tab schließen.',
    },
    useHere: 'Lintel hier verwenden',
    stuck:
      'Der andere Tab antwortet nicht. Schließen Sie ihn, um hier fortzufahren.',
  },
};
