import type { Section } from '../../section';

export const app: Section<'fr', 'app'> = {
  writeFailed: 'Enregistrement impossible. Rien n’a été modifié.',
  stopAlarm: 'Arrêter l’alarme',
  database: {
    title: 'Impossible d’ouvrir vos réunions',
    message:
      'Rien n’a été supprimé et les alarmes déjà programmées sonneront. Libérez de l’espace ou redémarrez votre téléphone, puis réessayez.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos réunions sont intactes et vos alarmes sonneront comme prévu.',
  },
  notFound: {
    title: 'Il n’y a rien ici',
    message: 'Ce lien ne mène nulle part dans Meeting Alarm.',
    action: 'Voir mes réunions',
  },
};
