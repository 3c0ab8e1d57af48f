import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  export: {
    action: 'Partager le fichier CSV',
    filtered: 'Avec vos filtres actuels',
    unfiltered: 'Toutes les parcelles et toutes les dates',
    offline: 'Vous êtes hors ligne. L’export demande une connexion.',
    pending_one:
      '{{count}} saisie est en attente. Avant sa synchronisation, elle manque dans le fichier ou n’y est pas à jour.',
    pending_other:
      '{{count}} saisies sont en attente. Avant leur synchronisation, elles manquent dans le fichier ou n’y sont pas à jour.',
    activities: {
      title: 'Exporter le journal',
      fileName: 'cropkin-journal-{{date}}.csv',
      description:
        'Une ligne par activité, en unités métriques. Le fichier s’ouvre dans Excel ou un autre tableur, et peut être réimporté dans Cropkin.',
    },
    treatments: {
      title: 'Exporter le registre',
      fileName: 'cropkin-traitements-{{date}}.csv',
      description:
        'Une ligne par traitement, avec sa dose par hectare et le code OEPP de la culture. Ce que vous n’avez pas noté reste vide.',
    },
  },
};
