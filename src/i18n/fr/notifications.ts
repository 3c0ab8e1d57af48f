import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  unread: 'Non lue',
  unreadButton_one: 'Notifications, {{count}} non lue',
  unreadButton_other: 'Notifications, {{count}} non lues',
  unreadCount_one: '{{count}} non lue',
  unreadCount_other: '{{count}} non lues',
  markAllRead: 'Tout marquer comme lu',
  emptyTitle: 'Rien de nouveau',
  emptyMessage:
    'Les alertes de gel, le programme du jour et les réponses de la communauté arrivent ici.',
  settings: {
    title: 'Choix des notifications',
    open: 'Choisir les notifications',
    groups: { growing: 'Vos cultures', community: 'Communauté', moderation: 'Modération' },
  },
  kinds: {
    frost_warning: {
      title: 'Risque de gel cette nuit',
      datedTitle: 'Risque de gel dans la nuit du {{date}}',
      message: 'Jusqu’à {{temperature}}. À protéger : {{crops}}.',
      setting: 'Alertes de gel',
      settingHint: 'Quand une nuit froide menace vos cultures sensibles',
    },
    task_digest: {
      title: 'Au programme aujourd’hui',
      datedTitle: 'Programme du {{date}}',
      due_one: '{{count}} tâche prévue',
      due_other: '{{count}} tâches prévues',
      overdue_one: '{{count}} en retard',
      overdue_other: '{{count}} en retard',
      setting: 'Programme du jour',
      settingHint: 'Un résumé les jours où des tâches sont prévues',
    },
    challenge_completed: {
      title: 'Défi réussi',
      setting: 'Défis',
      settingHint: 'Quand vous atteignez l’objectif d’un défi',
    },
    new_comment: {
      title: '{{name}} a commenté votre publication',
      setting: 'Commentaires',
      settingHint: 'Quand quelqu’un commente votre publication',
    },
    new_follower: {
      title: '{{name}} vous suit',
      message: 'Découvrez ses cultures.',
      setting: 'Nouveaux abonnés',
      settingHint: 'Quand quelqu’un commence à vous suivre',
    },
    post_hidden: {
      title: 'La modération a masqué votre publication',
      message: 'Les autres membres ne la voient plus.',
      setting: 'Publications masquées',
      settingHint: 'Quand une de vos publications est masquée',
    },
    comment_hidden: {
      title: 'La modération a masqué votre commentaire',
      setting: 'Commentaires masqués',
      settingHint: 'Quand un de vos commentaires est masqué',
    },
    suspension_changed: {
      suspended: {
        title: 'La modération a suspendu votre droit de publier',
        message: 'Vous pouvez toujours lire et tenir votre journal.',
      },
      lifted: {
        title: 'Votre suspension est levée',
        message: 'Vous pouvez de nouveau publier et commenter.',
      },
      setting: 'Suspensions',
      settingHint: 'Quand votre droit de publier est suspendu ou rétabli',
    },
    content_reported: {
      titles: {
        post: 'Une publication a été signalée',
        comment: 'Un commentaire a été signalé',
        place: 'Un lieu a été signalé',
      },
      message: 'À examiner dans la file de modération.',
      setting: 'Signalements',
      settingHint: 'Quand un contenu arrive dans la file de modération',
    },
    place_hidden: {
      title: 'La modération a masqué votre lieu',
      message: '{{name}} ne figure plus sur la carte.',
      setting: 'Lieux masqués',
      settingHint: 'Quand un lieu que vous avez ajouté est masqué',
    },
  },
};
