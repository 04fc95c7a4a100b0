import type { Section } from '../../section';

export const onboarding: Section<'fr', 'onboarding'> = {
  progress: 'Étape {{step}} sur {{total}}',
  continue: 'Continuer',
  sample: {
    title: 'Réunion d’équipe',
    startsIn: 'Commence dans {{duration}}',
  },
  signIn: {
    title: 'Ne ratez plus aucune réunion',
    message:
      'Vos réunions sonnent comme un réveil, en plein écran. Un geste suffit pour rejoindre l’appel.',
    readOnly: {
      title: 'Accès en lecture seule',
      explanation: 'L’app ne peut pas modifier votre agenda.',
    },
    onDevice: {
      title: 'Reste sur votre téléphone',
      explanation: 'Rien n’est collecté ni partagé.',
    },
    start: 'Se connecter avec Google',
    pending: 'Connexion…',
    skip: 'Continuer sans compte',
    connected: 'Compte connecté : {{email}}',
  },
  permissions: {
    title: 'Laissez sonner',
    message: 'Pour que les alarmes vous parviennent même si le téléphone est verrouillé.',
  },
  offset: {
    title: 'Quand sonner ?',
    message: 'Choisissez quand les alarmes sonnent. C’est modifiable pour chaque réunion.',
    example: 'Une réunion à {{time}} sonne à',
    dayBefore: 'La veille',
    ringsAgain: 'Puis à nouveau à {{time}}',
    finish: 'Commencer',
  },
};
