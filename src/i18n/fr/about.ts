import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'À propos de Cropkin',
  version: 'Version {{version}}',
  contact: {
    title: 'Contact',
    text: 'Pour une question, une réclamation ou une demande sur vos données, écrivez à l’éditeur du service : {{email}}.',
    unavailable: 'L’adresse de l’éditeur s’affichera dès que Cropkin pourra joindre le serveur.',
    noMailApp: 'Aucune messagerie n’est configurée. Écrivez à {{email}}.',
  },
  credits: {
    title: 'Sources et crédits',
    mitLicense: 'Licence MIT',
    transcriptions:
      'Les chiffres et licences de Mesclun, d’AGRIBALYSE et de l’OEPP proviennent de copies faites par d’autres projets, sans vérification auprès de leurs auteurs.',
    weather: {
      title: 'Météo',
      source: 'D’après les données de MET Norway. CC BY 4.0.',
      note: 'Les cumuls journaliers et les conseils sont calculés par Cropkin.',
    },
    calendars: {
      title: 'Calendriers et rendements',
      source:
        'Adapté de Kevin Morel (INRAE), 2023, Pépinière-Mesclun v1.1, doi:10.57745/IQVM2I. Licence Ouverte 2.0.',
      note: 'Pour le nord-ouest de la France. Les délais de récolte partent du semis ou de la plantation.',
    },
    prices: {
      title: 'Prix et arrosage de référence',
      source: 'Pépinière-Mesclun, en conventionnel et en vente directe.',
      note: 'Les autres cultures ont des prix français approximatifs, estimés sans source par un modèle d’IA. L’arrosage par défaut est notre propre hypothèse.',
    },
    footprints: {
      title: 'Empreinte des produits achetés',
      source: 'ADEME, AGRIBALYSE 3.2. Licence Ouverte 2.0.',
      note: 'Elle couvre tout le cycle de vie du produit.',
    },
    frost: {
      title: 'Résistance au gel',
      source: 'OpenPlantDB. CC0.',
      note: 'Cette base ne cite pas ses sources. Neuf cultures ont été classées par un modèle d’IA.',
    },
    cropCodes: {
      title: 'Codes des cultures',
      source:
        'Codes OEPP, d’après la liste des cultures du ministère français de l’Agriculture. EPPO Codes Open Data Licence.',
      note: 'D’autres listes diffèrent pour la cerise, la blette, la butternut et le potimarron.',
    },
    regions: {
      title: 'Régions',
      source:
        'Noms : ISO 3166-2, via le projet iso3166-2 (MIT), et Unicode CLDR. Positions : Natural Earth (domaine public) et la bibliothèque countries (MIT).',
      note: 'Les positions sont celles des noms sur la carte, pas les centres exacts. Certaines régions n’ont que la position de leur pays.',
    },
    artwork: {
      title: 'Images et icônes',
      source:
        'Fluent Emoji de Microsoft (MIT), parfois adaptés. Ionicons (MIT), Material Design Icons (Apache 2.0) et SVG Logos (CC0).',
      note: 'Les autres images ont été dessinées pour Cropkin. Les logos Apple et Google sont des marques de leurs propriétaires.',
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    sections: {
      service: {
        heading: 'Le service',
        text: 'Cropkin est un journal de culture et une communauté. Ces conditions vous lient à l’éditeur du service. Vous êtes responsable de l’usage de votre compte.',
      },
      content: {
        heading: 'Vos contenus restent à vous',
        text: 'Vous autorisez l’éditeur à conserver vos données et vos photos pour assurer le service, et à montrer aux autres ce que vous publiez. Ne publiez que ce que vous avez le droit de partager.',
      },
      conduct: {
        heading: 'Règles de la communauté',
        text: 'Aucun abus ni contenu choquant n’est toléré : pas de harcèlement, de haine, de menaces, de contenu sexuel ou illégal, de spam, d’usurpation d’identité ni d’informations privées sur autrui. N’ajoutez le domicile de personne à la carte.',
      },
      moderation: {
        heading: 'Signalements et modération',
        text: 'Vous pouvez signaler une publication, un commentaire ou un lieu, et bloquer n’importe qui. La modération peut masquer ce qui enfreint ces règles et empêcher son auteur de publier. Pour contester une décision, écrivez à l’éditeur.',
      },
      estimates: {
        heading: 'Estimations et conseils',
        text: 'La météo, les économies, les empreintes, les prévisions et les conseils des autres peuvent être faux. Fiez-vous à votre jugement et respectez l’étiquette des produits. Il vous revient de vérifier que vos registres répondent à vos obligations.',
      },
      availability: {
        heading: 'Disponibilité',
        text: 'Le service peut être interrompu ou modifié. Exportez les données que vous devez conserver. Vous pouvez supprimer votre compte à tout moment dans les réglages. Rien ici ne limite vos droits légaux.',
      },
    },
  },
  privacy: {
    title: 'Politique de confidentialité',
    sections: {
      stored: {
        heading: 'Ce que Cropkin conserve',
        text: 'Votre e-mail et vos identifiants, votre profil et vos réglages, vos parcelles, activités, tâches et photos, et ce que vous faites dans la communauté. Ces données sont gardées sur le serveur de l’éditeur et sur votre téléphone, pour assurer le service. Votre adresse réseau sert à limiter les tentatives de connexion. Cropkin n’a pas de publicité.',
      },
      public: {
        heading: 'Ce que les autres voient',
        text: 'Toute personne connectée peut voir votre nom affiché, votre région, votre niveau, vos badges, vos nombres d’abonnés et d’abonnements, vos publications et vos commentaires. Une activité partagée ou liée montre son type, sa culture, sa variété, sa date, sa quantité, sa note et ses photos. Un lieu que vous ajoutez montre sa position exacte, mais pas votre nom.',
      },
      private: {
        heading: 'Ce qu’ils ne voient jamais',
        text: 'Votre e-mail, votre lieu principal, votre SIRET, vos coûts, prix, temps de travail et produits, le nom, le contour et la position exacte de vos parcelles, ni qui vous avez signalé ou bloqué. À l’envoi, les photos perdent leur position et leurs autres données cachées.',
      },
      location: {
        heading: 'Position',
        text: 'La position du téléphone n’est lue qu’avec votre accord, jamais en arrière-plan. Une activité partagée apparaît sur la carte au centre d’un carré de 1 km.',
      },
      comparisons: {
        heading: 'Comparaisons et classements',
        text: 'Vos chiffres entrent dans des médianes anonymes, affichées à partir de 5 personnes. Les classements montrent votre nom, vos points du mois et votre rang. Les deux sont activés par défaut, et se désactivent dans les réglages.',
      },
      recipients: {
        heading: 'Autres services',
        text: 'Le service météo reçoit la position des parcelles arrondie à environ 1 km, sans votre nom. Google ou Apple affiche la carte, et connaît donc la zone consultée. Ils savent aussi quand vous les utilisez pour vous connecter. La messagerie de l’éditeur achemine vos codes de connexion.',
      },
      rights: {
        heading: 'Export et suppression',
        text: 'Dans les réglages, vous pouvez corriger votre profil, exporter vos données ou supprimer votre compte. La suppression efface aussitôt votre nom, votre e-mail et votre lieu principal ; vos publications et commentaires indiquent « utilisateur supprimé ». Le reste est effacé après 7 jours, et des sauvegardes sous 30 jours. Le téléphone d’une autre personne peut garder une photo déjà chargée.',
      },
    },
  },
};
