import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  step: 'Étape {{number}} sur {{total}}',
  switchAccount: 'Changer de compte',
  welcome: {
    appName: 'Cropkin',
    tagline:
      'Notez vos travaux en quelques secondes. Suivez récoltes, coûts et économies, aux côtés de ceux qui cultivent comme vous.',
    features: {
      offline: 'Marche\nsans réseau',
      harvests: 'Compte\nvos récoltes',
      planning: 'Planifie\nvotre saison',
    },
    continueWithEmail: 'Continuer avec un e-mail',
  },
  signUp: {
    title: 'Créez votre compte',
    subtitle: 'Votre journal est en sécurité et vous suit d’un téléphone à l’autre.',
    submit: 'Créer mon compte',
    switchMode: 'J’ai déjà un compte',
  },
  signIn: {
    title: 'Bon retour',
    subtitle: 'Connectez-vous pour ouvrir votre journal.',
    submit: 'Se connecter',
    switchMode: 'Créer un nouveau compte',
    sessionExpired:
      'Votre session a pris fin. Les saisies en attente sur ce téléphone seront envoyées dès votre reconnexion au même compte.',
  },
  credentials: {
    email: 'E-mail',
    password: 'Mot de passe',
    passwordHint: 'Au moins {{minLength}} caractères.',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    invalidEmail: 'Saisissez une adresse comme nom@example.com.',
    passwordRequired: 'Saisissez votre mot de passe.',
    passwordTooShort: 'Utilisez au moins 8 caractères.',
  },
  profile: {
    title: 'Parlez-nous de vous',
    subtitle: 'Vous pourrez tout modifier plus tard.',
    signedInAs: 'Compte : {{email}}',
    submit: 'Continuer',
    name: 'Nom affiché',
    nameHint: 'Le vôtre ou celui de votre ferme. Il est public.',
    nameRequired: 'Saisissez un nom.',
    skillLevel: 'Niveau',
    skillDescriptions: { amateur: 'Potager ou jardin partagé', pro: 'Ferme ou maraîchage' },
    region: 'Région',
    regionHint: 'Pour comparer vos résultats à ceux des environs.',
    regionRequired: 'Choisissez la région où vous cultivez.',
    chooseRegion: 'Choisir votre région',
    searchRegions: 'Région ou pays',
    crops: 'Cultures principales',
    moreCrops: 'Autres cultures',
    tooManyCrops: 'Choisissez moins de cultures.',
    loadFailed: {
      regions: 'Impossible de charger les régions.',
      crops: 'Impossible de charger les cultures.',
    },
  },
  location: {
    title: 'Où cultivez-vous ?',
    subtitle: 'C’est facultatif. Sans position, Cropkin utilise le centre de votre région.',
    benefits: {
      weather: { title: 'Météo locale', description: 'La pluie et le gel, chez vous' },
      plots: { title: 'Parcelles vite créées', description: 'Elles se placent au bon endroit' },
      privacy: { title: 'Position privée', description: 'Jamais montrée aux autres' },
    },
    allow: 'Utiliser ma position',
    skip: 'Plus tard',
    continueWithout: 'Continuer sans position',
    denied: 'L’accès à la position est refusé. Cropkin fonctionne aussi sans.',
    unavailable:
      'Position introuvable. Vérifiez que la localisation est activée, ou réessayez dehors.',
  },
};
