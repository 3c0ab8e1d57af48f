import type { home as english } from '../en/home';

export const home: typeof english = {
  greetings: {
    welcome: 'Bienvenue',
    morning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
  },
  firstPlot: {
    title: 'Où cultivez-vous ?',
    message: 'Une planche, un tunnel ou tout un champ. Un nom et une surface suffisent.',
    action: 'Ajouter ma première parcelle',
  },
  links: { plots: 'Parcelles', map: 'Carte', achievements: 'Trophées' },
  import: { title: 'Vous tenez déjà un tableur ?', subtitle: 'Importez vos saisons passées' },
  community: {
    title: '{{region}} : rencontrez vos voisins',
    subtitle: 'Voyez ce qu’ils sèment en ce moment',
  },
  logAgain: 'Noter à nouveau',
  shortcuts: {
    sowing: 'Semis : {{subject}}',
    harvest: 'Récolte : {{subject}}',
    watering: 'Arrosage : {{subject}}',
    fertilizing: 'Fertilisation : {{subject}}',
    treatment: 'Traitement : {{subject}}',
    maintenance: 'Entretien : {{subject}}',
  },
  recentActivity: 'Activité récente',
  firstActivity: {
    title: 'Votre parcelle est prête',
    message: 'Un semis, un arrosage, une récolte ? Quelques secondes suffisent pour les noter.',
    action: 'Noter ma première activité',
  },
};
