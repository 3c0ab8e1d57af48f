import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  editProfile: 'Modifier le profil',
  profileSaved: 'Profil enregistré',
  preferences: 'Préférences',
  data: 'Vos données',
  importSpreadsheet: 'Importer un tableur',
  business: {
    title: 'Votre exploitation',
    siret: 'SIRET',
    siretHint: 'Facultatif. Il figure sur votre registre des traitements et reste privé.',
    invalidSiret: 'Un SIRET compte 14 chiffres.',
    organic: 'Agriculture biologique',
    organicHint: 'Mention portée sur votre registre des traitements',
  },
  account: 'Compte',
  version: 'Cropkin, version {{version}}',
  notifications: 'Notifications',
  community: 'Communauté et vie privée',
  publicProfile: 'Votre profil public',
  blockedUsers: 'Personnes bloquées',
  peerComparison: {
    title: 'Comparaison entre pairs',
    description: 'Situez vos résultats. Vos chiffres n’entrent que dans des médianes anonymes.',
  },
  leaderboards: {
    title: 'Figurer aux classements',
    description: 'Affiche votre nom et vos points, jamais vos rendements ni vos coûts.',
  },
  moderation: { title: 'Modération', count: '{{count}} à examiner' },
  homeLocation: {
    title: 'Lieu principal',
    description:
      'Vos nouvelles parcelles s’y placent et en reçoivent la météo, tant que vous ne les déplacez pas. Sinon, elles se placent au centre de votre région. Ce lieu reste privé.',
    chooseOnMap: 'Choisir sur la carte',
    map: 'Carte de votre lieu principal',
    mapHint: 'Touchez la carte là où vous cultivez. Ce lieu reste privé.',
    notSet: 'Non défini',
    remove: 'Retirer le lieu principal',
    saved: 'Lieu principal enregistré',
    removed: 'Lieu principal retiré',
    degrees: {
      north: '{{degrees}}° N',
      south: '{{degrees}}° S',
      east: '{{degrees}}° E',
      west: '{{degrees}}° O',
    },
  },
  units: {
    title: 'Unités',
    metric: 'Métriques',
    imperial: 'Impériales',
    examples: { metric: 'kg, g, L, m², ha, °C', imperial: 'lb, oz, gal US, ft², acre, °F' },
  },
  language: { title: 'Langue', system: 'Automatique', en: 'English', fr: 'Français' },
  theme: { title: 'Thème', system: 'Automatique', light: 'Clair', dark: 'Sombre' },
  sync: {
    title: 'Synchronisation',
    statuses: {
      offline: 'Hors ligne',
      delayed: 'Synchronisation retardée',
      syncing: 'Synchronisation en cours',
      synced: 'À jour',
    },
    pendingCount_one: '{{count}} saisie en attente d’envoi',
    pendingCount_other: '{{count}} saisies en attente d’envoi',
    nothingPending: 'Rien en attente sur ce téléphone',
    notSaved: 'Non enregistré',
    none: 'Rien',
    syncNow: 'Synchroniser maintenant',
    finished: 'Tout est synchronisé',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter de Cropkin ?',
    message:
      'Votre journal reste dans votre compte. Il vous faudra du réseau pour vous reconnecter.',
    pendingAction: 'Se déconnecter quand même',
    pendingTitle: 'Se déconnecter sans synchroniser ?',
    pendingMessage_one:
      '{{count}} saisie n’existe que sur ce téléphone. Elle ne sera envoyée qu’à votre prochaine connexion ici.',
    pendingMessage_other:
      '{{count}} saisies n’existent que sur ce téléphone. Elles ne seront envoyées qu’à votre prochaine connexion ici.',
  },
};
