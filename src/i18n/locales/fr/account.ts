import type { Section } from '../../section';

export const account: Section<'fr', 'account'> = {
  synced: 'Synchronisé',
  offline: 'Vous êtes hors ligne. Vos alarmes sonnent toujours.',
  replace: {
    title: 'Passer à {{nextEmail}}\u00a0?',
    message:
      'Les réunions de {{currentEmail}} et leurs réglages d’alarme seront retirés de ce téléphone.',
    confirm: 'Changer',
  },
  errors: {
    reconnect: 'Reconnectez votre agenda',
    network: 'Google est injoignable. Vérifiez votre connexion.',
    timeout: 'Google a mis trop de temps à répondre. Réessayez.',
    rateLimited: 'Google est surchargé. Réessayez dans quelques minutes.',
    server: 'Google Agenda rencontre un problème. Réessayez plus tard.',
    notFound: 'Un agenda a été supprimé ou n’est plus partagé avec vous.',
    invalidResponse:
      'La réponse de Google est illisible. Votre Wi-Fi demande peut-être une identification.',
    tooManyEvents:
      'Un agenda compte plus de 10 000 événements à venir, trop pour être synchronisé.',
    apiDisabled: 'Google Agenda n’est pas activé pour cette version de l’app.',
    noCalendarService: 'Ce compte n’a pas Google Agenda. Essayez-en un autre.',
    tokenStorage: 'Le stockage sécurisé du téléphone est indisponible. Réessayez.',
    unknown: 'Un problème est survenu. Réessayez.',
    accessDenied: 'L’accès à l’agenda n’a pas été autorisé. Reconnectez-vous et autorisez-le.',
    noBrowser: 'La connexion nécessite un navigateur. Installez-en un et réessayez.',
    misconfigured: 'Google refuse la connexion depuis cette version de l’app.',
    notConfigured:
      'La connexion n’est pas configurée dans cette version de l’app. Vous pouvez ajouter des réunions à la main.',
  },
};
