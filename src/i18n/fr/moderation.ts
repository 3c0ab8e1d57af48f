import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  title: 'File de modération',
  sections: { reported: 'Signalés', hidden: 'Masqués', suspended: 'Suspendus' },
  kinds: { post: 'Publications', comment: 'Commentaires', place: 'Lieux' },
  review: {
    post: 'Voir les publications',
    comment: 'Voir les commentaires',
    place: 'Voir les lieux',
  },
  reportCount_one: '{{count}} signalement',
  reportCount_other: '{{count}} signalements',
  hide: 'Masquer',
  restore: 'Rétablir',
  keep: 'Conserver',
  placeMap: 'Carte : {{name}}',
  openPost: 'Voir la publication',
  parentPost: 'En réponse à',
  appeal: 'Contester',
  suspension: {
    action: 'Suspendre l’auteur',
    profileAction: 'Suspendre ce membre',
    title: 'Suspendre {{name}} ?',
    message:
      'Cette personne pourra encore lire et tenir son journal, mais plus publier, commenter ni partager jusqu’à sa réintégration.',
    confirm: 'Suspendre',
    tag: 'Auteur suspendu',
    lift: 'Réintégrer',
    listMessage:
      'Les membres suspendus peuvent lire et tenir leur journal, mais plus publier, commenter, partager ni ajouter de lieu.',
  },
  toasts: {
    hide: 'Contenu masqué',
    restore: 'Contenu visible, signalements classés',
    undone: 'Décision annulée',
    suspended: '{{name}} ne peut plus publier',
    lifted: '{{name}} peut de nouveau publier',
  },
  emptyTitles: {
    reported: 'Rien à examiner',
    hidden: 'Rien n’est masqué',
    suspended: 'Personne n’est suspendu',
  },
  emptyMessages: {
    reported:
      'Les contenus signalés arrivent ici. Il faut trois signalements pour une publication.',
    hidden: 'Ce que vous masquez reste ici, où vous pouvez le rétablir.',
    suspended: 'Vous pouvez suspendre un membre depuis son profil ou depuis cette file.',
  },
};
