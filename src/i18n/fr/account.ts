import type { account as english } from '../en/account';

export const account: typeof english = {
  providers: { apple: 'Apple', google: 'Google' },
  security: {
    title: 'Connexion et sécurité',
    methods: 'Modes de connexion',
    mailCode: 'Code par e-mail',
    hasPassword: 'Votre compte a un mot de passe',
    noPassword: 'Aucun mot de passe',
    linked: 'Associé à votre compte',
  },
  password: {
    change: 'Changer de mot de passe',
    set: 'Créer un mot de passe',
    description: 'Vos autres appareils seront déconnectés. Ce téléphone reste connecté.',
    current: 'Mot de passe actuel',
    currentHint: 'Un oubli ? Déconnectez-vous, puis choisissez « Mot de passe oublié ? ».',
    new: 'Nouveau mot de passe',
    submit: 'Enregistrer le mot de passe',
    saved: 'Mot de passe enregistré',
  },
  devices: {
    title: 'Appareils',
    current: 'Ce téléphone',
    active: 'En cours d’utilisation',
    only: 'Le seul appareil connecté',
    otherCount_one: '{{count}} autre appareil',
    otherCount_other: '{{count}} autres appareils',
    otherDescription: 'Votre compte y est ouvert',
    signOut: 'Déconnecter les autres',
    confirmTitle: 'Déconnecter les autres appareils ?',
    confirmMessage:
      'Leurs saisies en attente seront envoyées quand vous vous y reconnecterez. Ce téléphone reste connecté.',
    confirm: 'Les déconnecter',
    signedOut: 'Autres appareils déconnectés',
  },
  export: {
    title: 'Exporter mes données',
    heading: 'Tout, en un seul fichier',
    description: 'Obtenez un fichier ZIP à garder sur votre téléphone ou à envoyer où vous voulez.',
    contents: {
      logbook: { title: 'Votre journal', subtitle: 'Parcelles, activités, coûts et tâches' },
      photos: { title: 'Vos photos', subtitle: 'Celles des activités et des publications' },
      community: {
        title: 'Profil et communauté',
        subtitle: 'Publications, commentaires, groupes et badges',
      },
    },
    note: 'Les données sont au format JSON, les photos en JPEG. S’il y a beaucoup de photos, utilisez le Wi-Fi et gardez cet écran ouvert. Le fichier contient vos coûts et vos positions exactes : partagez-le avec prudence.',
    unsynced_one:
      '{{count}} saisie de ce téléphone n’est pas synchronisée : elle ne sera pas dans le fichier.',
    unsynced_other:
      '{{count}} saisies de ce téléphone ne sont pas synchronisées : elles ne seront pas dans le fichier.',
    submit: 'Exporter le fichier ZIP',
    preparing: 'Préparation du fichier…',
    downloading: 'Téléchargement…',
    percent: '{{percent}} %',
  },
  deletion: {
    title: 'Supprimer le compte',
    heading: 'C’est définitif',
    description: 'Vous allez supprimer le compte {{account}} et tout ce qu’il contient.',
    effects: {
      access: {
        title: 'Vos appareils sont déconnectés',
        subtitle:
          'Vos données quittent aussitôt ce téléphone, même les saisies non synchronisées, et vos autres appareils dès qu’ils sont en ligne.',
      },
      community: {
        title: 'Votre nom disparaît',
        subtitle:
          'Vos publications et commentaires indiquent « utilisateur supprimé ». Vous quittez les groupes, la carte et les classements.',
      },
      purge: {
        title: 'Tout est effacé',
        subtitle:
          'Journal, photos, publications et commentaires sont effacés du serveur sous 30 jours.',
      },
    },
    exportFirst: 'Exporter d’abord mes données',
    submit: 'Supprimer mon compte',
    confirmTitle: 'Supprimer définitivement votre compte ?',
    confirmMessage: 'Personne ne pourra récupérer votre journal ni vos photos.',
    confirm: 'Supprimer définitivement',
    cancel: 'Garder mon compte',
    done: 'Votre compte a été supprimé. Vos données et vos photos seront effacées du serveur sous 30 jours.',
  },
};
