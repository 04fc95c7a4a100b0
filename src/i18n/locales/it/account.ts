import type { Section } from '../../section';

export const account: Section<'it', 'account'> = {
  synced: 'Sincronizzato',
  offline: 'Sei offline. Le sveglie suonano comunque.',
  replace: {
    title: 'Passare a {{nextEmail}}?',
    message:
      'Le riunioni di {{currentEmail}} e le relative impostazioni della sveglia saranno rimosse dal telefono.',
    confirm: 'Cambia',
  },
  errors: {
    reconnect: 'Ricollega il calendario',
    network: 'Google non è raggiungibile. Controlla la connessione.',
    timeout: 'Google ha impiegato troppo a rispondere. Riprova.',
    rateLimited: 'Google è sovraccarico. Riprova tra qualche minuto.',
    server: 'Google Calendar ha un problema. Riprova più tardi.',
    notFound: 'Un calendario è stato rimosso o non è più condiviso con te.',
    invalidResponse: 'La risposta di Google è illeggibile. Forse il Wi-Fi richiede l’accesso.',
    tooManyEvents: 'Un calendario ha più di 10.000 eventi in arrivo, troppi da sincronizzare.',
    apiDisabled: 'Google Calendar non è abilitato per questa versione dell’app.',
    noCalendarService: 'Questo account non ha Google Calendar. Provane un altro.',
    tokenStorage: 'L’archivio protetto del telefono non è disponibile. Riprova.',
    unknown: 'Qualcosa è andato storto. Riprova.',
    accessDenied: 'L’accesso al calendario non è stato consentito. Accedi di nuovo e consentilo.',
    noBrowser: 'Per accedere serve un browser. Installane uno e riprova.',
    misconfigured: 'Google non accetta l’accesso da questa versione dell’app.',
    notConfigured:
      'L’accesso non è configurato in questa versione dell’app. Puoi aggiungere le riunioni a mano.',
  },
};
